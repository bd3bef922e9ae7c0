import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import faces from '../../assets/emoji/faces.json';
import type { Emotion } from '../../services/api/generated';

interface EmotionFaceProps {
  emotion: Emotion;
  size?: number;
}

/** Decorative: the caller names the emotion in text or in an accessible label. */
export function EmotionFace({ emotion, size = 22 }: EmotionFaceProps): ReactElement {
  return (
    <View aria-hidden testID="emotion-face">
      <SvgXml xml={faces[emotion]} width={size} height={size} />
    </View>
  );
}
