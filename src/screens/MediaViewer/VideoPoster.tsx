import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { MediaPreview } from '../../components/media/MediaPreview';
import { Touchable } from '../../components/Touchable';
import type { EntryMedia } from '../../services/sync/draft';

interface VideoPosterProps {
  media: EntryMedia;
  onPlay(): void;
}

export function VideoPoster({ media, onPlay }: VideoPosterProps): ReactElement {
  return (
    <Touchable aria-label="Play video" style={styles.poster} onPress={onPlay}>
      <MediaPreview media={media} resizeMode="contain" hasPlaceholder={false} />
      <IconCircle icon="play" size={72} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
