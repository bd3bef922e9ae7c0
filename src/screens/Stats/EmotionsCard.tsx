import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { EmotionFace } from '../../components/journal/EmotionFace';
import type { EmotionCount } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { EMOTION_LABELS } from '../../utils/emotions';
import { formatEntryCount } from './statsText';

// In the units of a 100 by 100 view box.
const RING_WIDTH = 24;
const RING_RADIUS = 50 - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SLICE_GAP = 1.5;

interface Slice extends EmotionCount {
  /** Both are fractions of the whole circle. */
  fraction: number;
  startFraction: number;
}

function computeSlices(emotionCounts: EmotionCount[]): Slice[] {
  const totalCount = emotionCounts.reduce((sum, { count }) => sum + count, 0);
  const slices: Slice[] = [];
  let startFraction = 0;
  for (const emotionCount of emotionCounts) {
    const fraction = emotionCount.count / totalCount;
    slices.push({ ...emotionCount, fraction, startFraction });
    startFraction += fraction;
  }
  return slices;
}

export function EmotionsCard({ emotionCounts }: { emotionCounts: EmotionCount[] }): ReactElement {
  const styles = useStyles();
  const slices = computeSlices(emotionCounts);
  return (
    <Card>
      <CardHeader icon="emoticon-happy-outline" title="Moods" />
      {slices.length === 0 ? (
        <AppText color="textMuted">
          Pick a mood when you write, and your mix will show here.
        </AppText>
      ) : (
        <View style={styles.content}>
          <PieChart slices={slices} />
          <View style={styles.legend}>
            {slices.map(slice => (
              <LegendRow key={slice.emotion} {...slice} />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

/** Decorative: the legend is its text equivalent. */
function PieChart({ slices }: { slices: Slice[] }): ReactElement {
  const styles = useStyles();
  const { emotionColors } = useTheme();
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  return (
    <View aria-hidden style={styles.pie}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {slices.map(({ emotion, fraction, startFraction }) => {
          const arcLength = fraction * CIRCUMFERENCE;
          return (
            <Circle
              key={emotion}
              r={RING_RADIUS}
              fill="none"
              stroke={emotionColors[emotion]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[Math.max(arcLength - gap, arcLength / 2), CIRCUMFERENCE]}
              transform={`rotate(${startFraction * 360 - 90})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}

function LegendRow({ emotion, count, fraction }: Slice): ReactElement {
  const styles = useStyles();
  const { emotionColors } = useTheme();
  const percentage = fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;
  const textProps = {
    variant: 'label',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${EMOTION_LABELS[emotion]}: ${percentage}, ${formatEntryCount(count)}`}
      style={styles.legendRow}
    >
      <View style={[styles.swatch, { backgroundColor: emotionColors[emotion] }]} />
      <EmotionFace emotion={emotion} size={20} />
      <AppText {...textProps} weight="medium" style={styles.emotionName}>
        {EMOTION_LABELS[emotion]}
      </AppText>
      <AppText {...textProps}>{percentage}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  pie: { flexShrink: 1, width: 128, aspectRatio: 1 },
  legend: { flexGrow: 1, minWidth: 140, gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  emotionName: { flexGrow: 1 },
}));
