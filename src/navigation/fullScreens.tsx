import { ChatScreen } from '../screens/Chat/ChatScreen';
import { CreateCommunityScreen } from '../screens/CreateCommunity/CreateCommunityScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { EntryConflictScreen } from '../screens/EntryConflict/EntryConflictScreen';
import { EntryEditorScreen } from '../screens/EntryEditor/EntryEditorScreen';
import { ExportJournalScreen } from '../screens/ExportJournal/ExportJournalScreen';
import { MediaViewerScreen } from '../screens/MediaViewer/MediaViewerScreen';
import { PostDetailScreen } from '../screens/PostDetail/PostDetailScreen';
import { NewMessageScreen } from '../screens/NewMessage/NewMessageScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SendThanksScreen } from '../screens/SendThanks/SendThanksScreen';
import { ShareEntryScreen } from '../screens/ShareEntry/ShareEntryScreen';
import { Stack } from './Stack';

// Not `presentation: 'modal'`: on iOS a native modal covers the sheet, dialog and toast.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** Screens that cover the tab bar. */
export const fullScreens = (
  <>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={SLIDE_UP} />
    <Stack.Screen name="EntryConflict" component={EntryConflictScreen} />
    <Stack.Screen name="EntryEditor" component={EntryEditorScreen} options={SLIDE_UP} />
    <Stack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} options={SLIDE_UP} />
    <Stack.Screen name="SendThanks" component={SendThanksScreen} options={SLIDE_UP} />
    <Stack.Screen name="ShareEntry" component={ShareEntryScreen} options={SLIDE_UP} />
    <Stack.Screen name="Report" component={ReportScreen} options={SLIDE_UP} />
    <Stack.Screen name="ExportJournal" component={ExportJournalScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="CreateCommunity" component={CreateCommunityScreen} options={SLIDE_UP} />
  </>
);
