import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CachedImageProps } from '../../src/platform/cachedImage';
import type { TimePickerProps } from '../../src/platform/timePicker';
import type { VideoPlayerProps } from '../../src/platform/videoPlayer';
import { useObjectUrl } from './browserMediaCache';

const FILL_PARENT: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

const TIME_INPUT: CSSProperties = {
  height: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  background: 'rgba(118, 118, 128, 0.16)',
  font: '15px PretendardStd-SemiBold',
};

export function BrowserCachedImage(props: CachedImageProps): ReactElement {
  const { resizeMode = 'cover', style, accessibilityLabel = '', testID, onLoad, onError } = props;
  const objectUrl = useObjectUrl(props);
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {objectUrl && (
        <img
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          style={{ ...FILL_PARENT, objectFit: resizeMode }}
          onLoad={() => onLoad?.()}
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}

export function BrowserVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { isPaused = false, style, accessibilityLabel, testID, onLoad, onError } = props;
  const objectUrl = useObjectUrl(props);
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {objectUrl && (
        <video
          // `autoPlay` applies only when the element mounts.
          key={String(isPaused)}
          src={objectUrl}
          aria-label={accessibilityLabel}
          autoPlay={!isPaused}
          controls
          playsInline
          style={FILL_PARENT}
          onLoadedData={() => onLoad?.()}
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange, accessibilityLabel, colorScheme, accentColor } = props;
  return (
    <input
      type="time"
      required
      aria-label={accessibilityLabel}
      value={[value.hour, value.minute].map(part => String(part).padStart(2, '0')).join(':')}
      style={{ ...TIME_INPUT, colorScheme, accentColor }}
      onChange={({ target: { valueAsDate: time } }) => {
        if (time) {
          onChange({ hour: time.getUTCHours(), minute: time.getUTCMinutes() });
        }
      }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
