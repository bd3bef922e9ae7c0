import { AnnouncementScreen } from '../screens/Announcement/AnnouncementScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { CommunityHomeScreen } from '../screens/CommunityHome/CommunityHomeScreen';
import { CommunitySettingsScreen } from '../screens/CommunitySettings/CommunitySettingsScreen';
import { FollowListScreen } from '../screens/FollowList/FollowListScreen';
import { FollowRequestsScreen } from '../screens/FollowRequests/FollowRequestsScreen';
import { JournalSearchScreen } from '../screens/JournalSearch/JournalSearchScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { LikersScreen } from '../screens/Likers/LikersScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { ReminderScreen } from '../screens/Reminder/ReminderScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';
import { TransferLeadershipScreen } from '../screens/TransferLeadership/TransferLeadershipScreen';
import { UserProfileScreen } from '../screens/UserProfile/UserProfileScreen';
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
    <Stack.Screen name="Reminder" component={ReminderScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="Likers" component={LikersScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="FollowList" component={FollowListScreen} />
    <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="CommunityHome" component={CommunityHomeScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="CommunitySettings" component={CommunitySettingsScreen} />
    <Stack.Screen name="TransferLeadership" component={TransferLeadershipScreen} />
  </>
);
