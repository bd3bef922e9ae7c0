import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Spinner } from '../../components/states/Spinner';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../hooks/useToast';
import { useRequestCodeMutation } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SEC = 45;

interface ResendCodeProps {
  email: string;
  /** Skips the countdown. */
  isExpired: boolean;
  onResent: () => void;
  onError: (error: unknown) => void;
}

export function ResendCode({ email, isExpired, onResent, onError }: ResendCodeProps): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      onError(error);
      return;
    }
    restartCountdown();
    showToast('A new code is on its way.');
    onResent();
  }

  function renderContent(): ReactElement {
    if (isLoading) {
      return <Spinner />;
    }
    if (remainingSec === 0 || isExpired) {
      return <TextButton label="Send a new code" onPress={resendCode} />;
    }
    return (
      <AppText variant="metadata" color="textSubtle" align="center">
        Send a new code in{' '}
        <AppText variant="metadata" weight="bold" color="primaryText" style={styles.time}>
          0:{String(remainingSec).padStart(2, '0')}
        </AppText>
      </AppText>
    );
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: minTouchSize,
    marginVertical: -spacing.md,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
