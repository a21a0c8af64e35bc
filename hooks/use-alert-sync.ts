import { useIsMutating, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { displayAlertOnce, reconcileTriggers, startBackgroundTask } from "@/api/alert-delivery";
import { alertScheduleQuery, MUTED_KINDS_MUTATION_KEY, registerDevice } from "@/api/alerts";
import { liveClient } from "@/api/live";
import { useMe } from "@/api/me";
import { addToInbox, useNotifications } from "@/api/notifications";
import { useAlertLogStore } from "@/store/alert-log";
import { useIsOffline } from "@/store/connection";
import { updateSettings } from "@/store/settings";

import { useIsInBackground } from "./use-is-in-background";
import { useNotificationPermission } from "./use-notification-permission";

function useDeviceRegistration(): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    // A failed registration is repeated when the connection returns and on the next launch.
    if (!isOffline) registerDevice().catch(() => undefined);
  }, [isOffline]);

  useEffect(() => void startBackgroundTask(), []);
}

/** The server's list wins, except while a change made on this phone is being saved. */
function useMutedKindsSync(): void {
  const mutedKinds = useMe().data?.mutedKinds;
  const isSaving = useIsMutating({ mutationKey: MUTED_KINDS_MUTATION_KEY }) > 0;

  useEffect(() => {
    if (mutedKinds && !isSaving) updateSettings({ mutedKinds });
  }, [mutedKinds, isSaving]);
}

function useTriggerSync(): void {
  const { data: schedule, dataUpdatedAt } = useQuery(alertScheduleQuery);
  const permission = useNotificationPermission();

  useEffect(() => {
    if (schedule) void reconcileTriggers(schedule);
  }, [schedule, dataUpdatedAt, permission]);
}

function useLiveAlerts(): void {
  useEffect(
    () =>
      liveClient.subscribe((event) => {
        if (event.type !== "notification") return;
        addToInbox(event.notification);
        void displayAlertOnce(event.notification);
      }),
    [],
  );
}

/** What the tab badge has already counted needs no alert from the background task. */
function useListedNotificationLog(): void {
  const listedUntil = useNotifications().data?.pages[0]?.items[0]?.createdAt;
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (listedUntil && !isInBackground) useAlertLogStore.setState({ listedUntil });
  }, [listedUntil, isInBackground]);
}

/** Keeps this phone's alerts in step with the server. Call it once, while a user is signed in. */
export function useAlertSync(): void {
  useDeviceRegistration();
  useMutedKindsSync();
  useTriggerSync();
  useLiveAlerts();
  useListedNotificationLog();
}
