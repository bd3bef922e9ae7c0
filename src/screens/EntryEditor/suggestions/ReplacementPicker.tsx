import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardHeader } from '../../../components/Card';
import { ItemNumber } from '../../../components/journal/ItemNumber';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';

interface ReplacementPickerProps {
  items: string[];
  replacementText: string;
  onSelect(index: number): void;
  onCancel(): void;
}

export function ReplacementPicker({
  items,
  replacementText,
  onSelect,
  onCancel,
}: ReplacementPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <CardHeader icon="swap-horizontal" title="Replace which one?" />
      <AppText color="textMuted">
        All three are written. Choose one to swap for:{' '}
        <AppText weight="bold">{replacementText}</AppText>
      </AppText>
      {items.map((item, index) => (
        <Touchable
          key={index}
          aria-label={`Replace gratitude ${index + 1}: ${item}`}
          style={styles.row}
          onPress={() => onSelect(index)}
        >
          <ItemNumber number={index + 1} />
          <AppText numberOfLines={2} style={styles.text}>
            {item}
          </AppText>
        </Touchable>
      ))}
      <Button label="Keep all three" variant="tonal" onPress={onCancel} />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
}));
