import { router } from "expo-router";
import type { ReactElement } from "react";

import { showErrorToast } from "@/api/errors";
import { useMarkAllAsRead, useNotifications } from "@/api/notifications";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { TabTitle } from "@/components/ui/screen";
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
          <IconButton
            icon="options-outline"
            label={text.settingsTitle}
            onPress={() => router.push("/account/notifications")}
          />
        }
        subtitleAction={
          unreadCount > 0 && (
            <Button
              variant="plain"
              size="small"
              label={text.markAllRead}
              isLoading={markAllAsRead.isPending}
              onPress={() => markAllAsRead.mutate(undefined, { onError: showErrorToast })}
              className="-mx-2 -my-0.5"
            />
          )
        }
      />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <PermissionBanner />
    </>
  );
}
