import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { EMOTION_LABELS } from '../../utils/emotions';
import { AppText } from '../AppText';
import { EmotionFace } from './EmotionFace';

/** 22% opacity, as the alpha digits of a hex color. */
const BACKGROUND_ALPHA = '38';

/** A narrow screen shows only the face, which leaves the row to the title or name beside it. */
export function EmotionChip({ emotion }: { emotion: Emotion }): ReactElement {
  const styles = useStyles();
  const { emotionColors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const label = EMOTION_LABELS[emotion];
  const tint = { backgroundColor: emotionColors[emotion] + BACKGROUND_ALPHA };
  if (isNarrow) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.circle, tint]}>
        <EmotionFace emotion={emotion} />
      </View>
    );
  }
  return (
    <View style={[styles.chip, tint]}>
      <EmotionFace emotion={emotion} />
      <AppText variant="metadata" weight="bold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  circle: { padding: 5, borderRadius: radius.pill },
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
