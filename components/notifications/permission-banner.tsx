import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import {
  requestNotificationPermission,
  useNotificationPermission,
} from "@/hooks/use-notification-permission";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";

const text = messages.notifications;

/** Gives the reason for alerts before the system asks. Renders nothing once the user has answered. */
export function AlertOffer(): ReactElement | null {
  if (useNotificationPermission() !== "undetermined") return null;
  return (
    <Banner
      icon="notifications-outline"
      title={text.offerTitle}
      message={text.offerMessage}
      action={{ label: text.turnOn, onPress: requestNotificationPermission }}
    />
  );
}

/** The offer, or after a refusal the way to Settings, since the system asks only once. */
export function PermissionBanner(): ReactElement {
  const { notifications } = useServices();
  if (useNotificationPermission() !== "denied") return <AlertOffer />;
  return (
    <Banner
      icon="notifications-off-outline"
      tone="warning"
      title={text.deniedTitle}
      message={text.deniedMessage}
      action={{ label: text.openSettings, onPress: notifications.openSettings }}
    />
  );
}
