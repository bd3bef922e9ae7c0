import type { ReactElement } from 'react';
import FastImage, { type FastImageProps } from 'react-native-fast-image';

import type { CachedImageProps, ImageCache } from '../cachedImage';

export function CachedImage({ uri, headers, style, ...props }: CachedImageProps): ReactElement {
  return (
    <FastImage
      {...props}
      // Glide's default key includes the headers, so each new access token would miss the cache.
      source={{ uri, headers, cacheKey: uri }}
      // Clears a recycled list row at once, instead of showing the previous row's image.
      recyclingKey={uri}
      accessible={props.accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityIgnoresInvertColors
      style={style as FastImageProps['style']}
    />
  );
}

export const imageCache: ImageCache = {
  async clear() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
