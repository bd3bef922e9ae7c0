import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { LocalMedia } from '../../platform/mediaPicker';
import { getMediaKey, isLocalMedia, type EntryMedia } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';
import { selectUploadProgress } from '../../store/uploads/uploadsSlice';
import { createStyles } from '../../theme/createStyles';
import { MEDIA_KIND_LABELS } from '../../utils/mediaLabels';
import { IconCircle } from '../IconCircle';
import { MediaPreview } from '../media/MediaPreview';

interface MediaThumbnailProps {
  media: EntryMedia;
  playIconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A photo or a video's poster, from the server or from the device with its upload progress. */
export function MediaThumbnail({ media, playIconSize, style }: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, style]}>
      <MediaPreview media={media} accessibilityLabel={MEDIA_KIND_LABELS[media.kind]} />
      {isLocalMedia(media) && <UploadProgress media={media} />}
      {media.kind === 'video' && <IconCircle icon="play" size={playIconSize} />}
    </View>
  );
}

function UploadProgress({ media }: { media: LocalMedia }): ReactElement | null {
  const styles = useStyles();
  const fraction = useAppSelector(state => selectUploadProgress(state, media.fileName));
  if (fraction === undefined) {
    return null;
  }
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${MEDIA_KIND_LABELS[media.kind]} upload`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

export function MediaThumbnailRow({ media }: { media: EntryMedia[] }): ReactElement | null {
  const styles = useStyles();
  if (media.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {media.map(item => (
        <MediaThumbnail
          key={getMediaKey(item)}
          media={item}
          style={media.length === 1 ? styles.wide : styles.square}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.image,
    backgroundColor: colors.divider,
  },
  track: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.calendarHeart,
  },
  bar: { minWidth: spacing.lg, height: 5, backgroundColor: colors.primary },
  row: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 1, aspectRatio: 16 / 9 },
  square: { flex: 1, aspectRatio: 1 },
}));
