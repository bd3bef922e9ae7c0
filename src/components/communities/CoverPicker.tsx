import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoField } from '../../hooks/usePhotoField';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MediaPreview } from '../media/MediaPreview';
import { PhotoMenu } from '../media/PhotoMenu';
import { Spinner } from '../states/Spinner';
import { Touchable } from '../Touchable';
import { CommunityCover } from './CommunityCover';

interface CoverPickerProps {
  field: PhotoField;
  /** Selects the drawing that shows without a photo. Absent for a new community. */
  communityId?: string;
}

export function CoverPicker({ field, communityId }: CoverPickerProps): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { localPhoto, url, pickMedia, removePhoto } = field;
  const isPending = field.isPicking || field.isUploading;
  const hasPicture = communityId !== undefined || localPhoto !== undefined;
  const label = localPhoto || url ? 'Change cover' : 'Add a cover photo';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        style={[styles.frame, hasPicture && styles.frameWithPicture]}
        onPress={() => setIsMenuOpen(true)}
      >
        {communityId !== undefined && (
          <CommunityCover
            community={{ id: communityId, coverUrl: url }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {localPhoto && <MediaPreview media={localPhoto} />}
        <View style={styles.label}>
          {isPending ? <Spinner /> : <Icon name="camera-outline" size={18} color="primaryText" />}
          <AppText variant="label" color="primaryText" style={styles.labelText}>
            {label}
          </AppText>
        </View>
        {!hasPicture && (
          <AppText variant="metadata" color="textMuted" align="center">
            Or we'll draw a landscape for you.
          </AppText>
        )}
      </Touchable>
      <PhotoMenu
        title="Cover photo"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        pickMedia={pickMedia}
        onRemove={removePhoto}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 122,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  frameWithPicture: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  labelText: { flexShrink: 1 },
}));
