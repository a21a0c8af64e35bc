import { router } from "expo-router";
import { useEffect } from "react";

import { markAlertAsRead } from "@/api/notifications";
import { useServices } from "@/services";
import { useIsLocked } from "@/store/lock";

/**
 * Opens the election of a tapped alert. The notifications service holds a tap while there is no
 * listener, so a tap made behind the lock or Sign in opens the election afterwards.
 */
export function useAlertTaps(): void {
  const { notifications } = useServices();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (isLocked) return undefined;
    return notifications.addTapListener(({ notificationId, electionId }) => {
      router.navigate(`/elections/${electionId}`);
      void markAlertAsRead(notificationId);
    });
  }, [notifications, isLocked]);
}
