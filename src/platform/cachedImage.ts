import type { StyleProp, ViewStyle } from 'react-native';

export interface CachedImageProps {
  /** A media URL, or a URI from `FileStore.getUri`. The cache key ignores `headers`. */
  uri: string;
  headers?: Record<string, string>;
  /** Defaults to `cover`. */
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Without a label, the image is decorative. */
  accessibilityLabel?: string;
  testID?: string;
  onLoad?: () => void;
  onError?: () => void;
}

export interface ImageCache {
  clear(): Promise<void>;
}
