import { expect } from "@playwright/test";

import { HOUR_MS } from "./builders";
import type { Campus } from "./campus";
import type { OpenOptions, Phone } from "./phone";

/** Opens the app with notifications allowed, and waits until the server accepts its WebSocket. */
export async function openWithAlerts(phone: Phone, options: OpenOptions) {
  const socketReady = new Promise<void>((resolve) =>
    phone.page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => {
        if (String(payload).includes('"type":"ready"')) resolve();
      }),
    ),
  );
  await phone.open({
    ...options,
    standIns: { notificationPermission: "granted", ...options.standIns },
  });
  await socketReady;
  await expect.poll(async () => (await phone.getState()).isBackgroundTaskRegistered).toBe(true);
}

/** Moves an open election in time, so that it opened two days ago and closes in one hour. */
export function moveToLastHour(campus: Campus, election: { id: string }) {
  return campus.runSql(
    `UPDATE elections SET starts_at = $2, opened_at = $2, ends_at = now() + interval '1 hour'
     WHERE id = $1`,
    [election.id, new Date(Date.now() - 48 * HOUR_MS)],
  );
}

export async function getDisplayedTitles(phone: Phone) {
  return (await phone.getState()).displayedNotifications.map(({ title }) => title);
}

export async function getScheduledTitles(phone: Phone) {
  return (await phone.getState()).scheduledNotifications.map(({ title }) => title);
}
