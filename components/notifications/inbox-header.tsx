import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useMarkAllAsRead, useNotifications } from "@/api/notifications";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { TabTitle } from "@/components/ui/screen";
import { showErrorToast } from "@/components/ui/toast";
import { messages } from "@/lib/i18n";

import { PermissionBanner } from "./permission-banner";

const text = messages.notifications;

export function InboxHeader(): ReactElement {
  const query = useNotifications();
  const markAllAsRead = useMarkAllAsRead();
  const firstPage = query.data?.pages[0];
  const unreadCount = firstPage?.unreadCount ?? 0;
  const subtitleWithoutUnread = firstPage?.items.length ? text.allRead : text.subtitle;

  return (
    <>
      <TabTitle
        title={messages.common.tabs.notifications}
        subtitle={unreadCount > 0 ? text.unreadCount(unreadCount) : subtitleWithoutUnread}
        action={
          <View className="flex-row">
            {unreadCount > 0 && (
              <IconButton
                icon="checkmark-done"
                label={text.markAllRead}
                isDisabled={markAllAsRead.isPending}
                onPress={() => markAllAsRead.mutate(undefined, { onError: showErrorToast })}
              />
            )}
            <IconButton
              icon="options-outline"
              label={text.settingsTitle}
              onPress={() => router.push("/account/notifications")}
            />
          </View>
        }
      />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <PermissionBanner />
    </>
  );
}
