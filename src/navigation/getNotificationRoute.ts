import type { Notification } from '../services/api/generated';
import type { RouteName, RouteParamList } from './routes';

type Route = { [Name in RouteName]: { name: Name; params: RouteParamList[Name] } }[RouteName];

/** Returns the screen that a notification or a push opens. */
export function getNotificationRoute({
  action,
  targetId,
}: Pick<Notification, 'action' | 'targetId'>): Route {
  switch (action) {
    case 'followed':
    case 'follow_approved':
      return { name: 'UserProfile', params: { userId: targetId } };
    case 'follow_requested':
      return { name: 'FollowRequests', params: undefined };
    case 'liked':
      return { name: 'PostDetail', params: { entryId: targetId } };
    case 'commented':
      return { name: 'PostDetail', params: { entryId: targetId, startsAtComments: true } };
    case 'messaged':
    case 'group_messaged':
      return { name: 'Chat', params: { chatId: targetId } };
    case 'join_requested':
      return { name: 'Members', params: { communityId: targetId } };
    case 'join_approved':
    case 'made_leader':
    case 'made_coleader':
    case 'made_member':
      return { name: 'CommunityHome', params: { communityId: targetId } };
    case 'announced':
      return { name: 'Announcement', params: { announcementId: targetId } };
  }
}
