import { View } from 'react-native';

import type { CachedImageProps } from '../../src/platform/cachedImage';
import type { TimePickerProps } from '../../src/platform/timePicker';
import type { VideoPlayerProps } from '../../src/platform/videoPlayer';

// Each keeps its props on the host view: read `element.props.uri`, or `fireEvent(element, 'error')`.

export function FakeCachedImage({ testID = 'cached-image', ...props }: CachedImageProps) {
  const isAccessible = props.accessibilityLabel !== undefined;
  return <View accessible={isAccessible} accessibilityRole="image" testID={testID} {...props} />;
}

export function FakeVideoPlayer({ testID = 'video-player', ...props }: VideoPlayerProps) {
  return <View testID={testID} {...props} />;
}

export function FakeTimePicker(props: TimePickerProps) {
  return <View testID="time-picker" {...props} />;
}
