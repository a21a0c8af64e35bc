import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useNotifications } from "@/api/notifications";
import type { Schemas } from "@/api/types";
import { InboxHeader } from "@/components/notifications/inbox-header";
import { NotificationCard } from "@/components/notifications/notification-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { QueryState } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useCampusTime } from "@/hooks/use-campus-time";
import { messages } from "@/lib/i18n";
import { getDayOffset } from "@/lib/time";

const text = messages.notifications;

export default function NotificationsScreen(): ReactElement {
  const query = useNotifications();
  const { now, timeZone, formatAge } = useCampusTime();
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];

  function getSectionTitle(notification: Schemas["Notification"] | undefined): string | undefined {
    if (!notification) return undefined;
    return getDayOffset(notification.createdAt, timeZone, now) >= 0 ? text.today : text.earlier;
  }

  return (
    <TabScreen isScrollable={false}>
      <List
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const title = getSectionTitle(item);
          return (
            <View className="gap-2">
              {title && title !== getSectionTitle(notifications[index - 1]) && (
                <SectionHeader title={title} />
              )}
              <NotificationCard notification={item} age={formatAge(item.createdAt)} />
            </View>
          );
        }}
        header={<InboxHeader />}
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                icon="notifications-outline"
                title={text.emptyTitle}
                message={text.emptyMessage}
              />
            }
          />
        }
        onRefresh={query.refetch}
        pagination={query}
      />
    </TabScreen>
  );
}
