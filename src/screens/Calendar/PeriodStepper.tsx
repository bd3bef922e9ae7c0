import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { createStyles } from '../../theme/createStyles';

interface PeriodStepperProps {
  period: 'month' | 'year';
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  children: ReactNode;
}

export function PeriodStepper({
  period,
  hasNext,
  onStep,
  children,
}: PeriodStepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={`Previous ${period}`}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={`Next ${period}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
