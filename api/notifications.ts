import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";

type NotificationPage = Schemas["NotificationPage"];

export function fetchNotificationPage(cursor?: string): Promise<NotificationPage> {
  return readData(api.GET("/notifications", { params: { query: { cursor } } }));
}

const notificationsQuery = infiniteQueryOptions({
  queryKey: ["notifications"],
  queryFn: ({ pageParam }) => fetchNotificationPage(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
});

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  return useInfiniteQuery(notificationsQuery);
}

export function useUnreadCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

function refetchNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: notificationsQuery.queryKey });
}

/** Adds a live notification without a request, since a whole campus can receive one at once. */
export function addToInbox(notification: Schemas["Notification"]): void {
  const { queryKey } = notificationsQuery;
  const data = queryClient.getQueryData(queryKey);
  const [firstPage, ...laterPages] = data?.pages ?? [];
  if (!data || !firstPage || queryClient.isFetching({ queryKey }) > 0) {
    void refetchNotifications();
  } else if (!firstPage.items.some(({ id }) => id === notification.id)) {
    const items = [notification, ...firstPage.items];
    const pages = [{ ...firstPage, items, unreadCount: firstPage.unreadCount + 1 }, ...laterPages];
    queryClient.setQueryData(queryKey, { ...data, pages });
  }
}

/** Marks one cached notification as read, or all of them when `id` is null. */
function markCachedAsRead(id: string | null): void {
  const readAt = new Date().toISOString();
  queryClient.setQueryData(
    notificationsQuery.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          unreadCount: id === null ? 0 : Math.max(page.unreadCount - 1, 0),
          items: page.items.map((item) =>
            id === null || item.id === id ? { ...item, readAt: item.readAt ?? readAt } : item,
          ),
        })),
      },
  );
}

/** A failure leaves the notification unread, which needs no message: the election still opens. */
export async function markAsRead({ id, readAt }: Schemas["Notification"]): Promise<void> {
  if (readAt !== null) return;
  markCachedAsRead(id);
  await api.POST("/notifications/{id}/read", { params: { path: { id } } }).catch(() => undefined);
  await refetchNotifications();
}

/** For a tap on a system alert, which carries the alert key and not the notification's id. */
export async function markAlertAsRead(alertKey: string): Promise<void> {
  const page = await fetchNotificationPage().catch(() => undefined);
  const notification = page?.items.find((item) => item.alertKey === alertKey);
  if (notification) await markAsRead(notification);
}

export function useMarkAllAsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.POST("/notifications/read-all"),
    onSuccess: () => {
      markCachedAsRead(null);
      void refetchNotifications();
    },
  });
}
