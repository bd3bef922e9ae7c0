import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { Stack } from './Stack';

/**
 * Screens that open inside the current tab, above its tab bar. The root stack registers them too,
 * so that they can open on top of a full-screen route.
 */
export const sharedScreens = (
  <>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
