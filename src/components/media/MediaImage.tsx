import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource } from '../../hooks/useMediaSource';
import type { CachedImageProps } from '../../platform/cachedImage';
import { useServices } from '../../platform/ServicesProvider';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';

interface MediaImageProps extends Pick<
  CachedImageProps,
  'accessibilityLabel' | 'resizeMode' | 'testID'
> {
  /** A URL from the API, such as `Media.url`, `avatarUrl` or `coverUrl`. */
  url: string;
  /** A video's thumbnail is its poster. */
  isThumbnail?: boolean;
  /** Without the placeholder, whatever lies behind the image shows until it has loaded. */
  hasPlaceholder?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  url,
  isThumbnail = false,
  hasPlaceholder = true,
  style,
  ...imageProps
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const { CachedImage } = useServices();
  const { attemptKey, status, sourceProps } = useMediaSource(
    isThumbnail ? `${url}?size=thumbnail` : url,
  );

  return (
    <View
      style={[styles.frame, hasPlaceholder && status !== 'loaded' && styles.placeholder, style]}
    >
      {status !== 'failed' && (
        <CachedImage
          key={attemptKey}
          {...sourceProps}
          {...imageProps}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' && hasPlaceholder && (
        <Icon name="image-off-outline" color="textSubtle" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.divider },
}));
