import type { ReactElement } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

export function VideoPlayer({ uri, headers, isPaused, ...props }: VideoPlayerProps): ReactElement {
  return (
    <Video
      {...props}
      source={{ uri, headers }}
      paused={isPaused}
      controls
      resizeMode="contain"
      // Playback starts only on a tap, so it has sound even with the ringer off.
      ignoreSilentSwitch="ignore"
    />
  );
}
