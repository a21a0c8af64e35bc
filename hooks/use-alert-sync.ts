import { useIsMutating, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { reconcileTriggers, startBackgroundTask, stopAlerts } from "@/api/alert-delivery";
import { alertScheduleQuery, mutedKindsMutationFilter, registerDevice } from "@/api/alerts";
import { useMe } from "@/api/me";
import { useNotifications } from "@/api/notifications";
import { useAlertLogStore } from "@/store/alert-log";
import { useIsOffline } from "@/store/connection";
import { useSessionStore } from "@/store/session";
import { updateSettings } from "@/store/settings";

import { useIsInBackground } from "./use-is-in-background";
import { useNotificationPermission } from "./use-notification-permission";

function useDeviceRegistration(): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    // A failed registration is repeated when the connection returns and on the next launch.
    if (!isOffline) registerDevice().catch(() => undefined);
  }, [isOffline]);

  useEffect(() => {
    void startBackgroundTask();
    return useSessionStore.subscribe(({ session }) => {
      if (!session) void stopAlerts();
    });
  }, []);
}

/** The server's list wins, except while a change made on this phone is being saved. */
function useMutedKindsSync(): void {
  const mutedKinds = useMe().data?.mutedKinds;
  const isSaving = useIsMutating(mutedKindsMutationFilter) > 0;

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
  useListedNotificationLog();
}
