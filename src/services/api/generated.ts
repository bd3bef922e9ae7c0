// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'account',
  'export',
  'journal',
  'stats',
  'media',
  'suggestions',
  'feed',
  'entries',
  'likes',
  'comments',
  'users',
  'follows',
  'blocks',
  'notifications',
  'badges',
  'notificationPrefs',
  'push',
  'announcements',
  'conversations',
  'chats',
  'messages',
  'communities',
  'communityFeed',
  'members',
  'reports',
  'legal',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: ['health'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.verifyRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getHandleAvailability: build.query<
        GetHandleAvailabilityApiResponse,
        GetHandleAvailabilityApiArg
      >({
        query: queryArg => ({
          url: `/handle-availability`,
          params: {
            handle: queryArg.handle,
          },
        }),
        providesTags: ['account'],
      }),
      createProfile: build.mutation<CreateProfileApiResponse, CreateProfileApiArg>({
        query: queryArg => ({
          url: `/me/profile`,
          method: 'POST',
          body: queryArg.createProfileRequest,
        }),
        invalidatesTags: ['account'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.updateMeRequest,
        }),
        invalidatesTags: ['account'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      exportJournal: build.query<ExportJournalApiResponse, ExportJournalApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: ['export'],
      }),
      listEntryDates: build.query<ListEntryDatesApiResponse, ListEntryDatesApiArg>({
        query: () => ({ url: `/me/entry-dates` }),
        providesTags: ['journal'],
      }),
      listMyEntries: build.query<ListMyEntriesApiResponse, ListMyEntriesApiArg>({
        query: queryArg => ({
          url: `/me/entries`,
          params: {
            query: queryArg.query,
            emotion: queryArg.emotion,
            from: queryArg['from'],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['journal'],
      }),
      getMyEntry: build.query<GetMyEntryApiResponse, GetMyEntryApiArg>({
        query: queryArg => ({
          url: `/me/entries/${encodeURIComponent(String(queryArg.date))}`,
        }),
        providesTags: ['journal'],
      }),
      saveEntry: build.mutation<SaveEntryApiResponse, SaveEntryApiArg>({
        query: queryArg => ({
          url: `/me/entries/${encodeURIComponent(String(queryArg.date))}`,
          method: 'PUT',
          body: queryArg.saveEntryRequest,
        }),
        invalidatesTags: ['journal'],
      }),
      deleteEntry: build.mutation<DeleteEntryApiResponse, DeleteEntryApiArg>({
        query: queryArg => ({
          url: `/me/entries/${encodeURIComponent(String(queryArg.date))}`,
          method: 'DELETE',
          params: {
            baseRevision: queryArg.baseRevision,
          },
        }),
        invalidatesTags: ['journal'],
      }),
      getStats: build.query<GetStatsApiResponse, GetStatsApiArg>({
        query: queryArg => ({
          url: `/me/stats`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['stats'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: queryArg => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.uploadChunkRequest,
        }),
        invalidatesTags: ['media'],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
        query: queryArg => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['media'],
      }),
      createSuggestions: build.mutation<CreateSuggestionsApiResponse, CreateSuggestionsApiArg>({
        query: queryArg => ({
          url: `/ai/suggest`,
          method: 'POST',
          body: queryArg.suggestionRequest,
        }),
        invalidatesTags: ['suggestions'],
      }),
      getSuggestionQuota: build.query<GetSuggestionQuotaApiResponse, GetSuggestionQuotaApiArg>({
        query: () => ({ url: `/ai/quota` }),
        providesTags: ['suggestions'],
      }),
      listFeedEntries: build.query<ListFeedEntriesApiResponse, ListFeedEntriesApiArg>({
        query: queryArg => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['feed'],
      }),
      getEntry: build.query<GetEntryApiResponse, GetEntryApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['entries'],
      }),
      likeEntry: build.mutation<LikeEntryApiResponse, LikeEntryApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}/like`,
          method: 'PUT',
        }),
        invalidatesTags: ['likes'],
      }),
      unlikeEntry: build.mutation<UnlikeEntryApiResponse, UnlikeEntryApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}/like`,
          method: 'DELETE',
        }),
        invalidatesTags: ['likes'],
      }),
      listLikers: build.query<ListLikersApiResponse, ListLikersApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}/likes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['likes'],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['comments'],
      }),
      createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
        query: queryArg => ({
          url: `/entries/${encodeURIComponent(String(queryArg.id))}/comments`,
          method: 'POST',
          body: queryArg.createCommentRequest,
        }),
        invalidatesTags: ['comments'],
      }),
      deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
        query: queryArg => ({
          url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['comments'],
      }),
      searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
        query: queryArg => ({
          url: `/users`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['users'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['users'],
      }),
      listUserEntries: build.query<ListUserEntriesApiResponse, ListUserEntriesApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['users'],
      }),
      listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/followers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      listFollowees: build.query<ListFolloweesApiResponse, ListFolloweesApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: ['follows'],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: 'DELETE',
        }),
        invalidatesTags: ['follows'],
      }),
      removeFollower: build.mutation<RemoveFollowerApiResponse, RemoveFollowerApiArg>({
        query: queryArg => ({
          url: `/me/followers/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['follows'],
      }),
      listFollowRequests: build.query<ListFollowRequestsApiResponse, ListFollowRequestsApiArg>({
        query: queryArg => ({
          url: `/follow-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      approveFollowRequest: build.mutation<
        ApproveFollowRequestApiResponse,
        ApproveFollowRequestApiArg
      >({
        query: queryArg => ({
          url: `/follow-requests/${encodeURIComponent(String(queryArg.userId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['follows'],
      }),
      declineFollowRequest: build.mutation<
        DeclineFollowRequestApiResponse,
        DeclineFollowRequestApiArg
      >({
        query: queryArg => ({
          url: `/follow-requests/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['follows'],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: 'PUT',
        }),
        invalidatesTags: ['blocks'],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: 'DELETE',
        }),
        invalidatesTags: ['blocks'],
      }),
      listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
        query: queryArg => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['blocks'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: queryArg => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.markNotificationsReadRequest,
        }),
        invalidatesTags: ['notifications'],
      }),
      getBadges: build.query<GetBadgesApiResponse, GetBadgesApiArg>({
        query: () => ({ url: `/me/badges` }),
        providesTags: ['badges'],
      }),
      getNotificationPrefs: build.query<
        GetNotificationPrefsApiResponse,
        GetNotificationPrefsApiArg
      >({
        query: () => ({ url: `/me/notification-prefs` }),
        providesTags: ['notificationPrefs'],
      }),
      updateNotificationPrefs: build.mutation<
        UpdateNotificationPrefsApiResponse,
        UpdateNotificationPrefsApiArg
      >({
        query: queryArg => ({
          url: `/me/notification-prefs`,
          method: 'PATCH',
          body: queryArg.updateNotificationPrefsRequest,
        }),
        invalidatesTags: ['notificationPrefs'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: queryArg => ({
          url: `/me/push-token`,
          method: 'PUT',
          body: queryArg.pushTokenRequest,
        }),
        invalidatesTags: ['push'],
      }),
      unregisterPushToken: build.mutation<
        UnregisterPushTokenApiResponse,
        UnregisterPushTokenApiArg
      >({
        query: () => ({ url: `/me/push-token`, method: 'DELETE' }),
        invalidatesTags: ['push'],
      }),
      listPushMessages: build.query<ListPushMessagesApiResponse, ListPushMessagesApiArg>({
        query: () => ({ url: `/me/push-messages` }),
        providesTags: ['push'],
      }),
      getAnnouncement: build.query<GetAnnouncementApiResponse, GetAnnouncementApiArg>({
        query: queryArg => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['announcements'],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: queryArg => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['conversations'],
      }),
      openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
        query: queryArg => ({
          url: `/conversations`,
          method: 'POST',
          body: queryArg.openConversationRequest,
        }),
        invalidatesTags: ['conversations'],
      }),
      getChat: build.query<GetChatApiResponse, GetChatApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['chats'],
      }),
      updateChat: build.mutation<UpdateChatApiResponse, UpdateChatApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateChatRequest,
        }),
        invalidatesTags: ['chats'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            before: queryArg.before,
            after: queryArg.after,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['messages'],
      }),
      deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['messages'],
      }),
      listCommunities: build.query<ListCommunitiesApiResponse, ListCommunitiesApiArg>({
        query: queryArg => ({
          url: `/communities`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['communities'],
      }),
      createCommunity: build.mutation<CreateCommunityApiResponse, CreateCommunityApiArg>({
        query: queryArg => ({
          url: `/communities`,
          method: 'POST',
          body: queryArg.createCommunityRequest,
        }),
        invalidatesTags: ['communities'],
      }),
      getCommunity: build.query<GetCommunityApiResponse, GetCommunityApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['communities'],
      }),
      updateCommunity: build.mutation<UpdateCommunityApiResponse, UpdateCommunityApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateCommunityRequest,
        }),
        invalidatesTags: ['communities'],
      }),
      deleteCommunity: build.mutation<DeleteCommunityApiResponse, DeleteCommunityApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['communities'],
      }),
      pinCommunityPrompt: build.mutation<PinCommunityPromptApiResponse, PinCommunityPromptApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/prompt`,
          method: 'PUT',
          body: queryArg.communityPromptRequest,
        }),
        invalidatesTags: ['communities'],
      }),
      unpinCommunityPrompt: build.mutation<
        UnpinCommunityPromptApiResponse,
        UnpinCommunityPromptApiArg
      >({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/prompt`,
          method: 'DELETE',
        }),
        invalidatesTags: ['communities'],
      }),
      listCommunityEntries: build.query<
        ListCommunityEntriesApiResponse,
        ListCommunityEntriesApiArg
      >({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['communityFeed'],
      }),
      removeCommunityEntry: build.mutation<
        RemoveCommunityEntryApiResponse,
        RemoveCommunityEntryApiArg
      >({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['communityFeed'],
      }),
      joinCommunity: build.mutation<JoinCommunityApiResponse, JoinCommunityApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: 'PUT',
        }),
        invalidatesTags: ['communities'],
      }),
      leaveCommunity: build.mutation<LeaveCommunityApiResponse, LeaveCommunityApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: 'DELETE',
        }),
        invalidatesTags: ['communities'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/members`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['members'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PATCH',
          body: queryArg.updateMemberRequest,
        }),
        invalidatesTags: ['members'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({
          url: `/communities/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['members'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: queryArg => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.createReportRequest,
        }),
        invalidatesTags: ['reports'],
      }),
      getLegalDocument: build.query<GetLegalDocumentApiResponse, GetLegalDocumentApiArg>({
        query: queryArg => ({
          url: `/legal/${encodeURIComponent(String(queryArg.document))}`,
        }),
        providesTags: ['legal'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Tokens;
export type VerifyCodeApiArg = {
  verifyRequest: VerifyRequest;
};
export type RefreshTokensApiResponse = /** status 200 OK */ Tokens;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetHandleAvailabilityApiResponse = /** status 200 OK */ HandleAvailability;
export type GetHandleAvailabilityApiArg = {
  handle: HandleInput;
};
export type CreateProfileApiResponse = /** status 200 OK */ User;
export type CreateProfileApiArg = {
  createProfileRequest: CreateProfileRequest;
};
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  updateMeRequest: UpdateMeRequest;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type ExportJournalApiResponse = /** status 200 The archive. */ Blob;
export type ExportJournalApiArg = void;
export type ListEntryDatesApiResponse = /** status 200 OK */ EntryDateList;
export type ListEntryDatesApiArg = void;
export type ListMyEntriesApiResponse = /** status 200 OK */ EntryPage;
export type ListMyEntriesApiArg = {
  query?: SearchQuery;
  emotion?: Emotion;
  /** The earliest date, inclusive. */
  from?: string;
  /** The latest date, inclusive. */
  to?: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type GetMyEntryApiResponse = /** status 200 OK */ Entry;
export type GetMyEntryApiArg = {
  /** The author's local date. */
  date: string;
};
export type SaveEntryApiResponse = /** status 200 OK */ Entry;
export type SaveEntryApiArg = {
  /** The author's local date. */
  date: string;
  saveEntryRequest: SaveEntryRequest;
};
export type DeleteEntryApiResponse = unknown;
export type DeleteEntryApiArg = {
  /** The author's local date. */
  date: string;
  /** When given and not the stored revision, the answer is 409 `revision_conflict`. */
  baseRevision?: number;
};
export type GetStatsApiResponse = /** status 200 OK */ Stats;
export type GetStatsApiArg = {
  from: string;
  to: string;
};
export type UploadMediaApiResponse = /** status 200 OK */ Media;
export type UploadMediaApiArg = {
  uploadChunkRequest: UploadChunkRequest;
};
export type DownloadMediaApiResponse =
  /** status 200 The whole file. */ Blob | /** status 206 The requested range. */ Blob;
export type DownloadMediaApiArg = {
  id: string;
  /** A video's thumbnail is its poster. */
  size?: 'thumbnail';
};
export type CreateSuggestionsApiResponse = /** status 200 OK */ SuggestionResult;
export type CreateSuggestionsApiArg = {
  suggestionRequest: SuggestionRequest;
};
export type GetSuggestionQuotaApiResponse = /** status 200 OK */ SuggestionQuota;
export type GetSuggestionQuotaApiArg = void;
export type ListFeedEntriesApiResponse = /** status 200 OK */ EntryPage;
export type ListFeedEntriesApiArg = {
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type GetEntryApiResponse = /** status 200 OK */ Entry;
export type GetEntryApiArg = {
  id: string;
};
export type LikeEntryApiResponse = /** status 200 OK */ LikeState;
export type LikeEntryApiArg = {
  id: string;
};
export type UnlikeEntryApiResponse = /** status 200 OK */ LikeState;
export type UnlikeEntryApiArg = {
  id: string;
};
export type ListLikersApiResponse = /** status 200 OK */ UserPage;
export type ListLikersApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type CreateCommentApiResponse = /** status 200 OK */ Comment;
export type CreateCommentApiArg = {
  id: string;
  createCommentRequest: CreateCommentRequest;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type SearchUsersApiResponse = /** status 200 OK */ UserPage;
export type SearchUsersApiArg = {
  query?: SearchQuery;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = {
  id: string;
};
export type ListUserEntriesApiResponse = /** status 200 OK */ EntryPage;
export type ListUserEntriesApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListFollowersApiResponse = /** status 200 OK */ UserPage;
export type ListFollowersApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListFolloweesApiResponse = /** status 200 OK */ UserPage;
export type ListFolloweesApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type FollowUserApiResponse = /** status 200 OK */ FollowState;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type RemoveFollowerApiResponse = unknown;
export type RemoveFollowerApiArg = {
  userId: string;
};
export type ListFollowRequestsApiResponse = /** status 200 OK */ UserPage;
export type ListFollowRequestsApiArg = {
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ApproveFollowRequestApiResponse = unknown;
export type ApproveFollowRequestApiArg = {
  userId: string;
};
export type DeclineFollowRequestApiResponse = unknown;
export type DeclineFollowRequestApiArg = {
  userId: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ UserPage;
export type ListBlockedUsersApiArg = {
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markNotificationsReadRequest: MarkNotificationsReadRequest;
};
export type GetBadgesApiResponse = /** status 200 OK */ Badges;
export type GetBadgesApiArg = void;
export type GetNotificationPrefsApiResponse = /** status 200 OK */ NotificationPrefs;
export type GetNotificationPrefsApiArg = void;
export type UpdateNotificationPrefsApiResponse = /** status 200 OK */ NotificationPrefs;
export type UpdateNotificationPrefsApiArg = {
  updateNotificationPrefsRequest: UpdateNotificationPrefsRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type ListPushMessagesApiResponse = /** status 200 OK */ PushMessageList;
export type ListPushMessagesApiArg = void;
export type GetAnnouncementApiResponse = /** status 200 OK */ Announcement;
export type GetAnnouncementApiArg = {
  id: string;
};
export type ListConversationsApiResponse = /** status 200 OK */ ConversationPage;
export type ListConversationsApiArg = {
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type OpenConversationApiResponse = /** status 200 OK */ Conversation;
export type OpenConversationApiArg = {
  openConversationRequest: OpenConversationRequest;
};
export type GetChatApiResponse = /** status 200 OK */ Chat;
export type GetChatApiArg = {
  id: string;
};
export type UpdateChatApiResponse = /** status 200 OK */ Chat;
export type UpdateChatApiArg = {
  id: string;
  updateChatRequest: UpdateChatRequest;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  before?: number;
  after?: number;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  id: string;
};
export type ListCommunitiesApiResponse = /** status 200 OK */ CommunityPage;
export type ListCommunitiesApiArg = {
  query?: SearchQuery;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type CreateCommunityApiResponse = /** status 200 OK */ Community;
export type CreateCommunityApiArg = {
  createCommunityRequest: CreateCommunityRequest;
};
export type GetCommunityApiResponse = /** status 200 OK */ Community;
export type GetCommunityApiArg = {
  id: string;
};
export type UpdateCommunityApiResponse = /** status 200 OK */ Community;
export type UpdateCommunityApiArg = {
  id: string;
  updateCommunityRequest: UpdateCommunityRequest;
};
export type DeleteCommunityApiResponse = unknown;
export type DeleteCommunityApiArg = {
  id: string;
};
export type PinCommunityPromptApiResponse = /** status 200 OK */ Community;
export type PinCommunityPromptApiArg = {
  id: string;
  communityPromptRequest: CommunityPromptRequest;
};
export type UnpinCommunityPromptApiResponse = /** status 200 OK */ Community;
export type UnpinCommunityPromptApiArg = {
  id: string;
};
export type ListCommunityEntriesApiResponse = /** status 200 OK */ EntryPage;
export type ListCommunityEntriesApiArg = {
  id: string;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type RemoveCommunityEntryApiResponse = unknown;
export type RemoveCommunityEntryApiArg = {
  id: string;
  entryId: string;
};
export type JoinCommunityApiResponse = /** status 200 OK */ Membership;
export type JoinCommunityApiArg = {
  id: string;
};
export type LeaveCommunityApiResponse = unknown;
export type LeaveCommunityApiArg = {
  id: string;
};
export type ListMembersApiResponse = /** status 200 OK */ MemberPage;
export type ListMembersApiArg = {
  id: string;
  status?: MembershipStatus;
  /** The previous page's `nextCursor`. Absent or empty for the first page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type UpdateMemberApiResponse = /** status 200 OK */ Member;
export type UpdateMemberApiArg = {
  id: string;
  userId: string;
  updateMemberRequest: UpdateMemberRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type GetLegalDocumentApiResponse = /** status 200 OK */ LegalDocument;
export type GetLegalDocumentApiArg = {
  document: LegalDocumentName;
};
export type Health = {
  isReady: boolean;
};
export type ProblemCode =
  | 'invalid_input'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'unavailable'
  | 'internal_error'
  | 'code_incorrect'
  | 'code_expired'
  | 'account_suspended'
  | 'profile_required'
  | 'handle_taken'
  | 'future_date'
  | 'revision_conflict'
  | 'entry_deleted'
  | 'offset_mismatch'
  | 'media_unavailable'
  | 'media_unsupported'
  | 'media_corrupt'
  | 'media_too_large'
  | 'media_too_long'
  | 'media_too_many_pixels'
  | 'range_not_satisfiable'
  | 'quota_exceeded'
  | 'cannot_message'
  | 'not_a_member'
  | 'role_required'
  | 'leadership_transfer_required'
  | 'limit_reached';
export type UserSummary = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl?: string;
};
export type Emotion = 'joyful' | 'calm' | 'grateful' | 'hopeful' | 'tired' | 'sad' | 'anxious';
export type Visibility = 'public' | 'followers' | 'private' | 'community';
export type MediaKind = 'photo' | 'video';
export type MediaStatus = 'uploading' | 'ready' | 'failed';
export type Media = {
  id: string;
  kind: MediaKind;
  url: string;
  width: number;
  height: number;
  durationSec?: number;
  status: MediaStatus;
  receivedBytes: number;
};
export type Entry = {
  id: string;
  authorId: string;
  author: UserSummary;
  date: string;
  items: string[];
  emotion?: Emotion;
  visibility: Visibility;
  communityId?: string;
  communityName?: string;
  media: Media[];
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  revision: number;
  sharedAt?: string;
  createdAt: string;
  updatedAt: string;
};
export type Problem = {
  title: string;
  status: number;
  code: ProblemCode;
  /** The cause in technical English. */
  detail: string;
  /** The request field or parameter at fault. */
  field?: string;
  currentEntry?: Entry;
  receivedBytes?: number;
  retryAfterSec?: number;
};
export type ChatJoinRequest = {
  chatId: string;
};
export type MessageText = string;
export type ChatSendRequest = {
  chatId: string;
  clientId: string;
  text?: MessageText;
  mediaId?: string;
  isThanks?: boolean;
};
export type ChatReadRequest = {
  chatId: string;
  sequenceNumber: number;
};
export type ClientEvents = {
  'chat:join': ChatJoinRequest;
  'chat:send': ChatSendRequest;
  'chat:read': ChatReadRequest;
};
export type ChatContentHiddenEvent = {
  chatId: string;
};
export type Message = {
  id: string;
  chatId: string;
  clientId: string;
  sequenceNumber: number;
  senderId: string;
  sender: UserSummary;
  text?: string;
  media?: Media;
  /** Whether the text is an item sent as thanks. */
  isThanks: boolean;
  createdAt: string;
};
export type MessageDeletedEvent = {
  chatId: string;
  messageId: string;
};
export type UnreadCount = number;
export type ChatUnreadEvent = {
  chatId: string;
  unreadCount: UnreadCount;
};
export type NotificationType =
  'follow' | 'request' | 'like' | 'comment' | 'message' | 'community' | 'news';
export type NotificationAction =
  | 'followed'
  | 'follow_requested'
  | 'follow_approved'
  | 'liked'
  | 'commented'
  | 'messaged'
  | 'group_messaged'
  | 'join_requested'
  | 'join_approved'
  | 'made_leader'
  | 'made_coleader'
  | 'made_member'
  | 'announced';
export type Notification = {
  id: string;
  type: NotificationType;
  action: NotificationAction;
  actorId?: string;
  actor?: UserSummary;
  targetId: string;
  /** The sentence that follows the actor's name, such as "liked your entry". */
  summary: string;
  commentText?: string;
  readAt?: string;
  createdAt: string;
};
export type NotificationPrefs = {
  follow: boolean;
  like: boolean;
  comment: boolean;
  message: boolean;
  community: boolean;
  news: boolean;
  updatedAt: string;
};
export type PushMessage = {
  notificationId: string;
  action: NotificationAction;
  targetId: string;
  title: string;
  body: string;
  createdAt: string;
};
export type ServerEvents = {
  'chat:content-hidden': ChatContentHiddenEvent;
  'chat:message': Message;
  'chat:message-deleted': MessageDeletedEvent;
  'chat:unread': ChatUnreadEvent;
  'notification:new': Notification;
  'prefs:updated': NotificationPrefs;
  'push:message': PushMessage;
};
export type SocketError = {
  error: Problem;
};
export type EmailInput = string;
export type CodeRequest = {
  email: EmailInput;
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
};
export type CodeInput = string;
export type VerifyRequest = {
  email: EmailInput;
  code: CodeInput;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type HandleAvailability = {
  isAvailable: boolean;
};
export type HandleInput = string;
export type Handle = string;
export type DefaultVisibility = 'public' | 'followers' | 'private';
export type User = {
  id: string;
  email: string;
  handle: Handle;
  displayName: string;
  avatarUrl?: string;
  bio: string;
  isPrivate: boolean;
  defaultVisibility: DefaultVisibility;
  createdAt: string;
};
export type DisplayName = string;
export type CreateProfileRequest = {
  handle: HandleInput;
  displayName: DisplayName;
  isPrivate: boolean;
  avatarMediaId?: string;
  termsAccepted: boolean;
};
export type Bio = string;
export type UpdateMeRequest = {
  handle?: HandleInput;
  displayName?: DisplayName;
  bio?: Bio;
  isPrivate?: boolean;
  avatarMediaId?: string | null;
  defaultVisibility?: DefaultVisibility;
};
export type EntryDateList = {
  results: string[];
};
export type EntryPage = {
  results: Entry[];
  nextCursor?: string;
};
export type SearchQuery = string;
export type ItemText = string;
export type SaveEntryRequest = {
  idempotencyKey: string;
  baseRevision?: number;
  items: ItemText[];
  emotion?: Emotion;
  visibility: Visibility;
  communityId?: string;
  mediaIds?: string[];
};
export type EmotionCount = {
  emotion: Emotion;
  count: number;
};
export type WordCount = {
  word: string;
  count: number;
};
export type Stats = {
  entryCount: number;
  previousEntryCount: number;
  emotionCounts: EmotionCount[];
  topWords: WordCount[];
};
export type UploadChunkRequest = {
  clientId: string;
  kind: MediaKind;
  totalBytes: number;
  byteOffset: number;
  /** For a video, the caller's ready photo that becomes its thumbnail. */
  posterMediaId?: string;
  file: Blob;
};
export type SuggestionResult = {
  suggestions: string[];
  remainingRequestCount: number;
};
export type NoteText = string;
export type SuggestionRequest = {
  note: NoteText;
};
export type SuggestionQuota = {
  remainingRequestCount: number;
};
export type LikeState = {
  isLiked: boolean;
  likeCount: number;
};
export type FollowStatus = 'none' | 'pending' | 'accepted';
export type ListedUser = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl?: string;
  isPrivate: boolean;
  followStatus: FollowStatus;
};
export type UserPage = {
  results: ListedUser[];
  nextCursor?: string;
};
export type Comment = {
  id: string;
  entryId: string;
  authorId: string;
  author: UserSummary;
  text: string;
  createdAt: string;
};
export type CommentPage = {
  results: Comment[];
  nextCursor?: string;
};
export type CommentText = string;
export type CreateCommentRequest = {
  clientId: string;
  text: CommentText;
};
export type Profile = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl?: string;
  bio: string;
  isPrivate: boolean;
  followStatus: FollowStatus;
  /** Whether this user follows the caller. */
  isFollower: boolean;
  /** Whether entries and follow lists are hidden. */
  isLocked: boolean;
  canMessage: boolean;
  entryCount: number;
  followerCount: number;
  followingCount: number;
};
export type FollowState = {
  status: FollowStatus;
};
export type NotificationPage = {
  results: Notification[];
  nextCursor?: string;
};
export type MarkNotificationsReadRequest = {
  ids?: string[];
};
export type Badges = {
  unreadNotificationCount: number;
  followRequestCount: number;
  unreadConversationMessageCount: number;
  unreadCommunityMessageCount: number;
};
export type UpdateNotificationPrefsRequest = {
  follow?: boolean;
  like?: boolean;
  comment?: boolean;
  message?: boolean;
  community?: boolean;
  news?: boolean;
};
export type PushTokenRequest = {
  token: string;
};
export type PushMessageList = {
  results: PushMessage[];
};
export type Announcement = {
  id: string;
  title: string;
  body: string;
  createdAt: string;
};
export type Conversation = {
  id: string;
  memberIds: string[];
  chatId: string;
  peer: UserSummary;
  lastMessage?: Message;
  lastMessageAt?: string;
  unreadCount: UnreadCount;
  isMuted: boolean;
};
export type ConversationPage = {
  results: Conversation[];
  nextCursor?: string;
};
export type OpenConversationRequest = {
  userId: string;
};
export type Chat = {
  id: string;
  peer?: UserSummary;
  communityId?: string;
  unreadCount: UnreadCount;
  lastReadSequenceNumber: number;
  isMuted: boolean;
};
export type UpdateChatRequest = {
  isMuted: boolean;
};
export type MessagePage = {
  results: Message[];
  nextCursor?: string;
};
export type JoinMode = 'open' | 'approval';
export type Role = 'leader' | 'coleader' | 'member';
export type MembershipStatus = 'pending' | 'active';
export type Membership = {
  role: Role;
  status: MembershipStatus;
};
export type Community = {
  id: string;
  name: string;
  description: string;
  coverUrl?: string;
  joinMode: JoinMode;
  memberCount: number;
  chatGroupId: string;
  membership?: Membership;
  prompt?: string;
  unreadCount: UnreadCount;
  joinRequestCount: number;
  createdAt: string;
};
export type CommunityPage = {
  results: Community[];
  nextCursor?: string;
};
export type CommunityName = string;
export type CommunityDescription = string;
export type CreateCommunityRequest = {
  clientId?: string;
  name: CommunityName;
  description: CommunityDescription;
  joinMode: JoinMode;
  coverMediaId?: string;
};
export type UpdateCommunityRequest = {
  name?: CommunityName;
  description?: CommunityDescription;
  joinMode?: JoinMode;
  coverMediaId?: string | null;
};
export type CommunityPrompt = string;
export type CommunityPromptRequest = {
  text: CommunityPrompt;
};
export type Member = {
  userId: string;
  user: UserSummary;
  role: Role;
  status: MembershipStatus;
};
export type MemberPage = {
  results: Member[];
  nextCursor?: string;
};
export type UpdateMemberRequest = {
  role?: Role;
  status?: MembershipStatus;
};
export type ReportTargetType = 'entry' | 'comment' | 'message' | 'user' | 'community';
export type ReportReason =
  'spam' | 'harassment' | 'hate' | 'sexual_content' | 'violence' | 'self_harm' | 'other';
export type ReportDetails = string;
export type CreateReportRequest = {
  clientId: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: ReportDetails;
};
export type LegalSection = {
  heading: string;
  paragraphs: string[];
};
export type LegalDocument = {
  title: string;
  updatedOn: string;
  contactEmail: string;
  sections: LegalSection[];
};
export type LegalDocumentName = 'terms' | 'privacy';
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetHandleAvailabilityQuery,
  useCreateProfileMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useExportJournalQuery,
  useListEntryDatesQuery,
  useListMyEntriesQuery,
  useGetMyEntryQuery,
  useSaveEntryMutation,
  useDeleteEntryMutation,
  useGetStatsQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useCreateSuggestionsMutation,
  useGetSuggestionQuotaQuery,
  useListFeedEntriesQuery,
  useGetEntryQuery,
  useLikeEntryMutation,
  useUnlikeEntryMutation,
  useListLikersQuery,
  useListCommentsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useSearchUsersQuery,
  useGetProfileQuery,
  useListUserEntriesQuery,
  useListFollowersQuery,
  useListFolloweesQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useRemoveFollowerMutation,
  useListFollowRequestsQuery,
  useApproveFollowRequestMutation,
  useDeclineFollowRequestMutation,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListBlockedUsersQuery,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetBadgesQuery,
  useGetNotificationPrefsQuery,
  useUpdateNotificationPrefsMutation,
  useRegisterPushTokenMutation,
  useUnregisterPushTokenMutation,
  useListPushMessagesQuery,
  useGetAnnouncementQuery,
  useListConversationsQuery,
  useOpenConversationMutation,
  useGetChatQuery,
  useUpdateChatMutation,
  useListMessagesQuery,
  useDeleteMessageMutation,
  useListCommunitiesQuery,
  useCreateCommunityMutation,
  useGetCommunityQuery,
  useUpdateCommunityMutation,
  useDeleteCommunityMutation,
  usePinCommunityPromptMutation,
  useUnpinCommunityPromptMutation,
  useListCommunityEntriesQuery,
  useRemoveCommunityEntryMutation,
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  useListMembersQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useCreateReportMutation,
  useGetLegalDocumentQuery,
} = injectedRtkApi;
