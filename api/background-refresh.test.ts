import { HOUR_MS } from "@/lib/time";
import { useAlertLogStore } from "@/store/alert-log";
import { getSessionToken, useSessionStore } from "@/store/session";
import {
  buildUser,
  failWithNetworkError,
  getRequests,
  mockApi,
  respondWithError,
  services,
} from "@/test";
import {
  buildNotification,
  buildNotificationPage,
  buildPlannedAlert,
  getDisplayedIds,
  trackTriggers,
} from "@/test/alert-builders";

import { runBackgroundRefresh } from "./background-refresh";
import type { Schemas } from "./types";

const STORED_SESSION = JSON.stringify({
  state: { session: { token: "stored-token", userId: buildUser().id } },
  version: 0,
});

function mockInbox(...items: Schemas["Notification"][]) {
  mockApi({ "GET /notifications": buildNotificationPage(items) });
}

// The system starts a new process for the task, so only storage holds the session.
beforeEach(async () => {
  jest.spyOn(useSessionStore.persist, "hasHydrated").mockReturnValue(false);
  await services.secureStorage.setItem("session", STORED_SESSION);
  mockApi({ "GET /me": buildUser() });
});

it("displays missed alerts, oldest first", async () => {
  mockInbox(buildNotification({ alertKey: "newer" }), buildNotification({ alertKey: "older" }));

  await runBackgroundRefresh();

  expect(getDisplayedIds()).toEqual(["older", "newer"]);
});

it("displays an alert once across runs", async () => {
  mockInbox(buildNotification());

  await runBackgroundRefresh();
  await runBackgroundRefresh();

  expect(getDisplayedIds()).toHaveLength(1);
});

it.each([
  ["has been read", { readAt: new Date().toISOString() }],
  ["is an outdated deadline", { createdAt: new Date(Date.now() - 2 * HOUR_MS).toISOString() }],
])("skips a notification that %s", async (_condition, overrides) => {
  mockInbox(buildNotification(overrides));

  await runBackgroundRefresh();

  expect(getDisplayedIds()).toEqual([]);
});

it("skips a notification that the open app has listed", async () => {
  const notification = buildNotification();
  useAlertLogStore.setState({ listedUntil: notification.createdAt });
  mockInbox(notification);

  await runBackgroundRefresh();

  expect(getDisplayedIds()).toEqual([]);
});

it("skips a kind that was muted on another phone", async () => {
  mockApi({ "GET /me": buildUser({ mutedKinds: ["deadline"] }) });
  mockInbox(buildNotification());

  await runBackgroundRefresh();

  expect(getDisplayedIds()).toEqual([]);
});

it("reconciles the triggers with the schedule", async () => {
  const triggers = trackTriggers();
  mockApi({ "GET /me/alert-schedule": { items: [buildPlannedAlert({ alertKey: "planned" })] } });

  await runBackgroundRefresh();

  expect([...triggers.keys()]).toEqual(["planned"]);
});

it("changes nothing while secure storage is locked", async () => {
  services.storage.setItem("query-cache", "cached");
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Locked"));

  await runBackgroundRefresh();

  expect(getRequests("GET /me")).toEqual([]);
  expect(await services.secureStorage.getItem("session")).toBe(STORED_SESSION);
  expect(services.storage.getItem("query-cache")).toBe("cached");
  expect(services.notifications.cancelAll).not.toHaveBeenCalled();
});

it.each([
  ["the network fails", failWithNetworkError],
  ["the server fails", respondWithError(503, { code: "unavailable", message: "Try later." })],
  ["a Wi-Fi login page answers 401", () => new Response("<html></html>", { status: 401 })],
])("keeps the session when %s", async (_condition, handler) => {
  mockApi({ "GET /me": handler });

  await expect(runBackgroundRefresh()).rejects.toThrow();

  expect(getSessionToken()).toBe("stored-token");
});

it("stops alerts when the server has revoked the session", async () => {
  mockApi({ "GET /me": respondWithError(401, { code: "unauthorized", message: "Sign in." }) });

  await expect(runBackgroundRefresh()).rejects.toThrow();

  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.backgroundTask.unregister).toHaveBeenCalled();
});
