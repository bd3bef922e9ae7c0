import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useConfirm } from '../../hooks/useConfirm';
import type { MediaPickerControl } from '../../hooks/useMediaPicker';
import { MAX_VIDEO_DURATION_SEC } from '../../platform/mediaLimits';
import { limits } from '../../services/api/limits.generated';
import { getMediaKey, type EntryMedia } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';
import { formatMediaLabel } from '../../utils/mediaLabels';
import { AttachmentTile, PendingTile, SourceTile } from './MediaTiles';
import type { EntryForm } from './useEntryForm';

const MAX_MEDIA_COUNT = limits.entryMedia.maxItems;

interface MediaCardProps extends Pick<EntryForm, 'updateContent'>, MediaPickerControl {
  /** Can exceed the limit after two versions of an entry are combined. */
  media: EntryMedia[];
  refusedMediaKey?: string;
}

export function MediaCard({
  media,
  refusedMediaKey,
  updateContent,
  isPicking,
  pickMedia,
}: MediaCardProps): ReactElement {
  const styles = useStyles();
  const confirm = useConfirm();
  const [isCameraMenuOpen, setIsCameraMenuOpen] = useState(false);
  const refusedIndex = media.findIndex(item => getMediaKey(item) === refusedMediaKey);
  const remainingCount = MAX_MEDIA_COUNT - media.length;

  async function removeMedia(removedItem: EntryMedia): Promise<void> {
    // The entry may hold the only copy: camera captures are not saved to the library.
    const isConfirmed = await confirm({
      title: `Remove this ${removedItem.kind}?`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      updateContent(content => ({
        media: content.media.filter(item => getMediaKey(item) !== getMediaKey(removedItem)),
      }));
    }
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" weight="bold" style={styles.title}>
          Photos and videos
        </AppText>
        <AppText variant="metadata" color={remainingCount < 0 ? 'error' : 'textSubtle'}>
          {`${media.length} / ${MAX_MEDIA_COUNT}`}
        </AppText>
      </View>
      <View style={styles.grid}>
        {media.map((item, index) => (
          <AttachmentTile
            key={getMediaKey(item)}
            media={media}
            index={index}
            isRefused={index === refusedIndex}
            onRemove={() => removeMedia(item)}
          />
        ))}
        {isPicking && <PendingTile />}
        {!isPicking && remainingCount > 0 && (
          <>
            <SourceTile
              label="Library"
              icon="image-outline"
              onPress={() =>
                pickMedia({ source: 'library', kind: 'mixed', maxCount: remainingCount })
              }
            />
            <SourceTile
              label="Camera"
              icon="camera-outline"
              onPress={() => setIsCameraMenuOpen(true)}
            />
          </>
        )}
      </View>
      {refusedIndex !== -1 && (
        <FieldMessage
          error={`${formatMediaLabel(media, refusedIndex)} can't be uploaded. Remove it, then save.`}
        />
      )}
      {remainingCount < 0 && (
        <FieldMessage error={`Remove ${-remainingCount} to save this entry.`} />
      )}
      <ActionMenu
        title="Camera"
        isOpen={isCameraMenuOpen}
        onClose={() => setIsCameraMenuOpen(false)}
        actions={[
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => pickMedia({ source: 'camera', kind: 'photo' }),
          },
          {
            label: `Record a video, up to ${MAX_VIDEO_DURATION_SEC} seconds`,
            icon: 'video-outline',
            onPress: () => pickMedia({ source: 'camera', kind: 'video' }),
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The negative margin cancels the padding of the outer cells.
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
}));
