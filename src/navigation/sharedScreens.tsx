import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { JournalSearchScreen } from '../screens/JournalSearch/JournalSearchScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';
import { Stack } from './Stack';

/**
 * Screens that open inside the current tab, above its tab bar. The root stack registers them too,
 * so that they can open on top of a full-screen route.
 */
export const sharedScreens = (
  <>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="Stats" component={StatsScreen} />
    <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
