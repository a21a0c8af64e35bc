import { HOUR_MS } from "@/lib/time";
import { useAlertLogStore } from "@/store/alert-log";
import { getSessionToken, useSessionStore } from "@/store/session";
import { updateSettings, useSettingsStore } from "@/store/settings";

import { displayAlertOnce, reconcileTriggers, stopAlerts } from "./alert-delivery";
import { fetchAlertSchedule } from "./alerts";
import { api, readData } from "./client";
import { hasErrorCode } from "./errors";
import { fetchNotificationPage } from "./notifications";
import type { Schemas } from "./types";

/** A deadline alert states the time that is left, so an older one would be false. */
const MAX_DEADLINE_ALERT_AGE_MS = HOUR_MS;

function isMissedAlert({ kind, readAt, createdAt }: Schemas["Notification"]): boolean {
  const { listedUntil } = useAlertLogStore.getState();
  const createdAtMs = Date.parse(createdAt);
  const wasListed = listedUntil !== null && createdAtMs <= Date.parse(listedUntil);
  const isOutdated = kind === "deadline" && Date.now() - createdAtMs > MAX_DEADLINE_ALERT_AGE_MS;
  return readAt === null && !wasListed && !isOutdated;
}

async function refreshAlerts(): Promise<void> {
  const [user, page, schedule] = await Promise.all([
    readData(api.GET("/me")),
    fetchNotificationPage(),
    fetchAlertSchedule(),
  ]);
  updateSettings({ mutedKinds: user.mutedKinds });
  // Oldest first, so that the newest ends up on top.
  for (const notification of page.items.filter(isMissedAlert).reverse()) {
    await displayAlertOnce(notification);
  }
  await reconcileTriggers(schedule);
}

/** The background task. It runs without React, and leaves the query cache and drafts alone. */
export async function runBackgroundRefresh(): Promise<void> {
  // Hydration only reads. While secure storage is locked it fails and leaves the session null.
  if (!useSessionStore.persist.hasHydrated()) await useSessionStore.persist.rehydrate();
  if (!getSessionToken()) return;

  await useSettingsStore.persist.rehydrate();
  await useAlertLogStore.persist.rehydrate();
  try {
    await refreshAlerts();
  } catch (error) {
    if (hasErrorCode(error, "unauthorized") && !getSessionToken()) await stopAlerts();
    throw error;
  }
}
