import { cursorPagingOptions } from './cursorPaging';
import { generatedApi, type NotificationPage } from './generated';

export const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: { markNotificationsRead: { invalidatesTags: ['badges', 'notifications'] } },
  })
  .injectEndpoints({
    endpoints: build => ({
      listNotificationPages: build.infiniteQuery<NotificationPage, void, string>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
        providesTags: ['notifications'],
      }),
    }),
  });

export const { useListNotificationPagesInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
