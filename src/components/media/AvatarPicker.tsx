import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoField } from '../../hooks/usePhotoField';
import type { UserSummary } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Spinner } from '../states/Spinner';
import { Touchable } from '../Touchable';
import { MediaPreview } from './MediaPreview';
import { PhotoMenu } from './PhotoMenu';

interface AvatarPickerProps {
  field: PhotoField;
  /** Supplies the initial that shows without a photo. Absent during profile setup. */
  user?: UserSummary;
  /** `row` is the smaller one, with its label beside it. */
  layout?: 'column' | 'row';
}

export function AvatarPicker({ field, user, layout = 'column' }: AvatarPickerProps): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPending = field.isPicking || field.isUploading;
  const size = layout === 'row' ? 64 : 88;
  const label = field.localPhoto || field.url ? 'Change photo' : 'Add a photo';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        style={styles[layout]}
        onPress={() => setIsMenuOpen(true)}
      >
        <View>
          <View style={styles.circle}>
            {user ? (
              <Avatar user={{ ...user, avatarUrl: field.url }} size={size} />
            ) : (
              <IconCircle icon="account-outline" size={size} />
            )}
            {field.localPhoto && <MediaPreview media={field.localPhoto} />}
          </View>
          <View style={styles.badge}>
            {isPending ? (
              <Spinner color="onPrimary" />
            ) : (
              <Icon name="camera" size={16} color="onPrimary" />
            )}
          </View>
        </View>
        <AppText variant="label" color="primaryText" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <PhotoMenu
        title="Profile photo"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        pickMedia={field.pickMedia}
        onRemove={field.removePhoto}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  circle: { overflow: 'hidden', borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
