import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Emotion } from '../services/api/generated';
import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { EMOTION_LABELS } from '../utils/emotions';
import { AppText } from './AppText';
import { EmotionFace } from './EmotionFace';

/** 22% opacity, as the alpha digits of a hex color. */
const BACKGROUND_ALPHA = '38';

export function EmotionChip({ emotion }: { emotion: Emotion }): ReactElement {
  const styles = useStyles();
  const { emotionColors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: emotionColors[emotion] + BACKGROUND_ALPHA }]}>
      <EmotionFace emotion={emotion} />
      <AppText variant="metadata" weight="bold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {EMOTION_LABELS[emotion]}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: 30,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
  },
}));
