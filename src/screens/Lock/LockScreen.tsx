import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { LogoMark } from '../../components/LogoMark';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Banner } from '../../components/states/Banner';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { AuthenticationResult } from '../../platform/deviceAuthentication';
import { createStyles } from '../../theme/createStyles';
import { EmailSignInButton } from './EmailSignInButton';
import { useUnlock } from './useUnlock';

const FAILURE_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  unavailable:
    "This phone has no passcode or fingerprint to check. Set one in your phone's settings, or sign in with email.",
  failed: "Your phone couldn't confirm it's you. Try again, or sign in with email.",
};

export function LockScreen(): ReactElement {
  const styles = useStyles();
  const { lastResult, isPending, requestUnlock } = useUnlock();
  const failureMessage = lastResult && FAILURE_MESSAGES[lastResult];

  // Neither typing nor Android Back may reach the screens underneath.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(BackHandler.exitApp);

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.logoCircle}>
            <LogoMark size={failureMessage ? 64 : 96} />
            <View style={styles.lockBadge}>
              <IconCircle icon="lock" size={40} />
            </View>
          </View>
          <AppText role="heading" variant="headline" align="center">
            Threefold is locked
          </AppText>
          <AppText color="textMuted" align="center">
            {failureMessage ? 'Your journal is safe.' : 'Use your face, fingerprint or passcode.'}
          </AppText>
        </View>
        {failureMessage && (
          <Banner variant="inset" icon="alert-circle-outline" message={failureMessage} />
        )}
        <Button
          label="Unlock"
          icon="lock-open-variant-outline"
          isPending={isPending}
          onPress={requestUnlock}
        />
        {failureMessage && <EmailSignInButton />}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { paddingHorizontal: spacing.xxl },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  logoCircle: {
    marginBottom: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  lockBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
