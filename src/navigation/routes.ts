import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  Emotion,
  LegalDocumentName,
  ReportTargetType,
  UserSummary,
} from '../services/api/generated';
import type { EntryMedia } from '../services/sync/draft';

export type TabParamList = {
  TodayTab: undefined;
  FeedTab: undefined;
  CommunitiesTab: NavigatorScreenParams<Pick<RouteParamList, 'CommunityHome'>> | undefined;
  MessagesTab: undefined;
  ProfileTab: undefined;
};

export type SearchScope = 'users' | 'communities';

/** Every route and its params. A `date` is a local date in the form `yyyy-MM-dd`. */
export type RouteParamList = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Today: undefined;
  Feed: undefined;
  Communities: undefined;
  Messages: undefined;
  Profile: undefined;

  Calendar: { date?: string } | undefined;
  Stats: undefined;
  JournalSearch: { query?: string } | undefined;
  EntryEditor: { date: string; emotion?: Emotion; communityId?: string };
  EntryConflict: { date: string };
  Support: undefined;
  MediaViewer: { media: EntryMedia[]; initialIndex: number };
  SendThanks: { text: string };
  ShareEntry: { date: string };

  PostDetail: { entryId: string; startsAtComments?: boolean };
  Likers: { entryId: string };
  UserProfile: { userId: string };
  FollowList: { userId: string; kind: 'followers' | 'following' };
  FollowRequests: undefined;
  Search: { scope?: SearchScope } | undefined;
  Notifications: undefined;
  Announcement: { announcementId: string };

  Chat: { chatId: string };
  NewMessage: undefined;

  CommunityHome: { communityId: string };
  Members: { communityId: string };
  CommunitySettings: { communityId: string };
  TransferLeadership: { communityId: string };
  CreateCommunity: undefined;

  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  Reminder: undefined;
  ExportJournal: undefined;
  DeleteAccount: undefined;
  /** `user` is the author of the target, whom the screen offers to block. */
  Report: { targetType: ReportTargetType; targetId: string; user?: UserSummary };
  Legal: { document: LegalDocumentName };
  Licenses: undefined;
};

export type RouteName = keyof RouteParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParamList, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends RouteParamList {}
  }
}
