import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';

const MIN_ROW_HEIGHT = 50;

interface SuggestionRowProps {
  text: string;
  isAdded?: boolean;
  onPress(): void;
}

export function SuggestionRow({
  text,
  isAdded = false,
  onPress,
}: SuggestionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isAdded ? `${text}, added` : text}
      accessibilityHint="Adds this to your entry"
      disabled={isAdded}
      style={[styles.row, isAdded && styles.addedRow]}
      onPress={onPress}
    >
      <AppText color={isAdded ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </AppText>
      {isAdded ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="plus-circle-outline" color="primaryText" />
      )}
    </Touchable>
  );
}

export function SuggestionsSkeleton(): ReactElement {
  const { radius } = useTheme();
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <SkeletonBlock key={index} height={MIN_ROW_HEIGHT} borderRadius={radius.input} />
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    backgroundColor: colors.primaryContainer,
  },
  addedRow: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
}));
