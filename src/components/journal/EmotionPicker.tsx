import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { EMOTION_LABELS, EMOTIONS } from '../../utils/emotions';
import { Touchable } from '../Touchable';
import { EmotionFace } from './EmotionFace';

interface EmotionPickerProps {
  value?: Emotion;
  /** Receives undefined when the selected emotion is pressed again. */
  onChange: (emotion: Emotion | undefined) => void;
}

export function EmotionPicker({ value, onChange }: EmotionPickerProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {EMOTIONS.map(emotion => {
        const isSelected = emotion === value;
        return (
          <Touchable
            key={emotion}
            role="radio"
            aria-label={EMOTION_LABELS[emotion]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : emotion)}
            style={styles.target}
          >
            <View
              style={[
                styles.tile,
                isNarrow && styles.narrowTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <EmotionFace emotion={emotion} size={isNarrow ? 24 : 28} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  // The gaps are padding inside the targets, which keeps them 36 wide on a 320-wide screen.
  row: { flexDirection: 'row', alignSelf: 'stretch', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 48,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  narrowTile: { height: 44, borderRadius: radius.image },
  selectedTile: { borderColor: colors.primary },
}));
