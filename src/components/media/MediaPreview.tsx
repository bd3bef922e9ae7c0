import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CachedImageProps } from '../../platform/cachedImage';
import { useServices } from '../../platform/ServicesProvider';
import { isLocalMedia, type EntryMedia } from '../../services/sync/draft';
import { MediaImage } from './MediaImage';

interface MediaPreviewProps extends Pick<CachedImageProps, 'accessibilityLabel' | 'resizeMode'> {
  media: EntryMedia;
  hasPlaceholder?: boolean;
}

/** Fills its parent with a photo's thumbnail or a video's poster, from the server or the device. */
export function MediaPreview({ media, hasPlaceholder, ...props }: MediaPreviewProps): ReactElement {
  const { CachedImage, files } = useServices();
  const imageProps = { ...props, style: StyleSheet.absoluteFill };
  if (isLocalMedia(media)) {
    const { fileName } = media.kind === 'video' ? media.poster : media;
    return <CachedImage uri={files.getUri(fileName)} {...imageProps} />;
  }
  return <MediaImage url={media.url} isThumbnail hasPlaceholder={hasPlaceholder} {...imageProps} />;
}
