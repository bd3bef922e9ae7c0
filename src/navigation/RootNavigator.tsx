import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { useSessionStatus } from '../hooks/useSession';
import { useServices } from '../platform/ServicesProvider';
import { CodeScreen } from '../screens/Code/CodeScreen';
import { EmailScreen } from '../screens/Email/EmailScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetup/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useTheme } from '../theme/useTheme';
import { fullScreens } from './fullScreens';
import { navigationRef } from './navigationRef';
import { sharedScreens } from './sharedScreens';
import { SignedInEffects } from './SignedInEffects';
import { NO_HEADER, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const { splash } = useServices();
  const status = useSessionStatus();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => splash.hide()}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {status === 'signed-out' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Email" component={EmailScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        {status === 'needs-profile' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {status === 'signed-in' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {fullScreens}
            {sharedScreens}
          </>
        )}
        {/* `navigationKey` closes this screen when the session status changes. */}
        <Stack.Screen name="Legal" component={LegalScreen} navigationKey={status} />
      </Stack.Navigator>
      {status === 'signed-in' && <SignedInEffects />}
    </NavigationContainer>
  );
}
