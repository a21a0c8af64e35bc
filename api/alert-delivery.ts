import { getServices, type LocalNotification, type ScheduledNotification } from "@/services";
import {
  clearAlertLog,
  recordShownAlerts,
  recordTrigger,
  removeTriggers,
  useAlertLogStore,
} from "@/store/alert-log";
import { getSessionToken, useSessionStore } from "@/store/session";
import { useSettingsStore } from "@/store/settings";

import type { Schemas } from "./types";

type Alert = Schemas["Notification"] | Schemas["PlannedAlert"];

let lastOperation: Promise<void> = Promise.resolve();

/** Runs one operation at a time, since each reads the alert log, calls the system, then writes. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation
    .then(operation)
    .catch((error: unknown) => getServices().crashReporter.reportError(error));
  return lastOperation;
}

function toLocalNotification({
  alertKey,
  kind,
  electionId,
  title,
  body,
}: Alert): LocalNotification {
  return { id: alertKey, kind, electionId, title, body };
}

function toTrigger(alert: Schemas["PlannedAlert"]): ScheduledNotification {
  return { ...toLocalNotification(alert), timestamp: Date.parse(alert.fireAt) };
}

function shouldShowAlert({ alertKey, kind }: Alert): boolean {
  return (
    getSessionToken() !== undefined &&
    !useSettingsStore.getState().mutedKinds.includes(kind) &&
    !useAlertLogStore.getState().shownKeys.includes(alertKey)
  );
}

/**
 * Returns the ids of the triggers that the system still holds. The app is not told when one fires,
 * so a due trigger that the system no longer holds is recorded as shown.
 */
async function syncPendingTriggers(): Promise<string[]> {
  const pendingIds = await getServices().notifications.getScheduledIds();
  const firedTriggers = useAlertLogStore
    .getState()
    .triggers.filter(({ id, timestamp }) => timestamp <= Date.now() && !pendingIds.includes(id));
  recordShownAlerts(firedTriggers.map(({ id }) => id));
  return pendingIds;
}

/** Displays `notification`, unless the WebSocket, a trigger or the background task already has. */
export function displayAlertOnce(notification: Schemas["Notification"]): Promise<void> {
  const { notifications } = getServices();
  return enqueueOperation(async () => {
    const pendingIds = await syncPendingTriggers();
    if (pendingIds.includes(notification.alertKey)) {
      await notifications.cancelScheduled([notification.alertKey]);
    }
    if (!shouldShowAlert(notification)) return;
    if ((await notifications.getPermission()) !== "granted") return;
    await notifications.display(toLocalNotification(notification));
    recordShownAlerts([notification.alertKey]);
  });
}

function isTriggerRecorded(trigger: ScheduledNotification): boolean {
  const recorded = useAlertLogStore.getState().triggers.find(({ id }) => id === trigger.id);
  return JSON.stringify(recorded) === JSON.stringify(trigger);
}

/** Makes the system's triggers equal `schedule`, less the alerts that are muted or were shown. */
export function reconcileTriggers(schedule: Schemas["PlannedAlert"][]): Promise<void> {
  const { notifications } = getServices();
  return enqueueOperation(async () => {
    const isPermitted = (await notifications.getPermission()) === "granted";
    const pendingIds = await syncPendingTriggers();
    const triggers = isPermitted ? schedule.filter(shouldShowAlert).map(toTrigger) : [];

    const staleIds = pendingIds.filter((id) => !triggers.some((trigger) => trigger.id === id));
    await notifications.cancelScheduled(staleIds);
    removeTriggers(staleIds);

    for (const trigger of triggers) {
      const isCurrent = pendingIds.includes(trigger.id) && isTriggerRecorded(trigger);
      if (isCurrent || trigger.timestamp <= Date.now()) continue;
      await notifications.schedule(trigger);
      recordTrigger(trigger);
    }
  });
}

/** Removes every alert of the account whose session ended, and stops the background task. */
export function stopAlerts(): Promise<void> {
  const { notifications, backgroundTask } = getServices();
  return enqueueOperation(async () => {
    clearAlertLog();
    await notifications.cancelAll();
    await backgroundTask.unregister();
  });
}

export function startBackgroundTask(): Promise<void> {
  return enqueueOperation(() => getServices().backgroundTask.register());
}

/** Returns the cleanup. */
export function stopAlertsOnSessionEnd(): () => void {
  return useSessionStore.subscribe((state, previous) => {
    if (previous.session && !state.session) void stopAlerts();
  });
}
