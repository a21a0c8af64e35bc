import { queryOptions, useQuery } from "@tanstack/react-query";

import { queryClient } from "@/api/query-client";
import { getServices, type NotificationPermission } from "@/services";

const permissionQuery = queryOptions({
  queryKey: ["notification-permission"],
  queryFn: () => getServices().notifications.getPermission(),
  // Read again on every return to the app, since the user changes it in Settings.
  staleTime: 0,
  meta: { isPersisted: false },
});

export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery(permissionQuery).data;
}

export async function requestNotificationPermission(): Promise<void> {
  const permission = await getServices().notifications.requestPermission();
  queryClient.setQueryData(permissionQuery.queryKey, permission);
}
