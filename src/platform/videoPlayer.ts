import type { StyleProp, ViewStyle } from 'react-native';

/** The player fits the video inside its bounds and shows the system's playback controls. */
export interface VideoPlayerProps {
  /** A media URL, or a URI from `FileStore.getUri`. */
  uri: string;
  headers?: Record<string, string>;
  isPaused?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
  onLoad?: () => void;
  onError?: () => void;
}
