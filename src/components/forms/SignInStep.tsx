import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { FormScrollView } from './FormScrollView';

const STEP_NUMBERS = [1, 2, 3];

interface SignInStepProps {
  stepNumber: number;
  title: string;
  description: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The screen layout that Email, Code and Profile setup share. */
export function SignInStep({
  stepNumber,
  title,
  description,
  onBack,
  children,
}: SignInStepProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <StackHeader onBack={onBack} />
      <FormScrollView>
        <Card style={styles.card}>
          <View
            accessible
            role="progressbar"
            aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
            style={styles.progress}
          >
            {STEP_NUMBERS.map(number => (
              <View
                key={number}
                style={[styles.step, number <= stepNumber && styles.reachedStep]}
              />
            ))}
          </View>
          <View style={styles.texts}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <AppText color="textMuted">{description}</AppText>
          </View>
          {children}
        </Card>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.lg, marginTop: spacing.sm, padding: spacing.xxl },
  progress: { flexDirection: 'row', gap: spacing.sm, marginBottom: 10 },
  step: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.divider },
  reachedStep: { width: 48, backgroundColor: colors.primary },
  texts: { gap: 6 },
}));
