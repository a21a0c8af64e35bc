import type { Schemas } from "@/api/types";
import { HOUR_MS } from "@/lib/time";
import type { ScheduledNotification } from "@/services";

import { services } from "./services";

const ALERT = {
  alertKey: "election-1:deadline-1h",
  kind: "deadline",
  electionId: "election-1",
  title: "1 hour left to vote",
  body: "Student Government 2027 closes today at 8:00 PM.",
} as const;

export function buildNotification(
  overrides: Partial<Schemas["Notification"]> = {},
): Schemas["Notification"] {
  const id = `id-${overrides.alertKey ?? "1"}`;
  return { ...ALERT, id, readAt: null, createdAt: new Date().toISOString(), ...overrides };
}

export function buildPlannedAlert(
  overrides: Partial<Schemas["PlannedAlert"]> = {},
): Schemas["PlannedAlert"] {
  return { ...ALERT, fireAt: new Date(Date.now() + HOUR_MS).toISOString(), ...overrides };
}

export function buildNotificationPage(
  items: Schemas["Notification"][],
  nextCursor: string | null = null,
): Schemas["NotificationPage"] {
  return { items, nextCursor, unreadCount: items.filter(({ readAt }) => !readAt).length };
}

/** Makes the fake notifications service keep its triggers. Returns them, by id. */
export function trackTriggers() {
  const triggers = new Map<string, ScheduledNotification>();
  const { schedule, getScheduledIds, cancelScheduled, cancelAll } = services.notifications;
  schedule.mockImplementation(async (trigger) => triggers.set(trigger.id, trigger));
  getScheduledIds.mockImplementation(async () => [...triggers.keys()]);
  cancelScheduled.mockImplementation(async (ids) => ids.forEach((id) => triggers.delete(id)));
  cancelAll.mockImplementation(async () => triggers.clear());
  return triggers;
}

export function getDisplayedIds() {
  return services.notifications.display.mock.calls.map(([{ id }]) => id);
}
