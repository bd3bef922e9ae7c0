import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmotionFace } from '../../components/journal/EmotionFace';
import { Touchable } from '../../components/Touchable';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { EMOTION_LABELS, EMOTIONS } from '../../utils/emotions';

interface EmotionFilterProps {
  /** Undefined matches every entry. */
  value: Emotion | undefined;
  onChange(emotion: Emotion | undefined): void;
}

export function EmotionFilter({ value, onChange }: EmotionFilterProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Filter by mood">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {[undefined, ...EMOTIONS].map(emotion => {
          const label = emotion ? EMOTION_LABELS[emotion] : 'Any mood';
          const isSelected = emotion === value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={styles.target}
              onPress={() => onChange(isSelected ? undefined : emotion)}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {emotion && <EmotionFace emotion={emotion} size={20} />}
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius, spacing }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', minHeight: minTouchSize },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
