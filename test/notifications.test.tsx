import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { signOut } from "@/api/auth";
import { DAY_MS } from "@/lib/time";
import { useSettingsStore } from "@/store/settings";
import {
  buildUser,
  failWithNetworkError,
  FakeWebSocket,
  getRequests,
  mockApi,
  renderApp,
  services,
} from "@/test";
import {
  buildNotification,
  buildNotificationPage,
  buildPlannedAlert,
  getDisplayedIds,
  trackTriggers,
} from "@/test/alert-builders";
import { setAppState } from "@/test/app-state";

describe("the Notifications tab", () => {
  it("groups notifications under Today and Earlier", async () => {
    const createdAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
    const items = ["a", "b", "c"].map((alertKey) =>
      buildNotification({ alertKey, ...(alertKey !== "a" && { createdAt }) }),
    );
    mockApi({ "GET /notifications": buildNotificationPage(items) });

    renderApp("/notifications");

    const headings = await screen.findAllByRole("heading", { name: /Today|Earlier/ });
    expect(headings.map(({ props }) => props.children)).toEqual(["Today", "Earlier"]);
  });

  it("loads the next page at the end of the list", async () => {
    mockApi({
      "GET /notifications": ({ url }) =>
        url.searchParams.get("cursor") === "page-2"
          ? buildNotificationPage([buildNotification({ alertKey: "b", title: "Older alert" })])
          : buildNotificationPage([buildNotification()], "page-2"),
    });
    renderApp("/notifications");
    await screen.findByText("1 hour left to vote");

    fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");

    await screen.findByText("Older alert");
  });

  it("opens the election of a pressed notification and marks it as read", async () => {
    const notification = buildNotification();
    mockApi({ "GET /notifications": buildNotificationPage([notification]) });
    const app = renderApp("/notifications");

    fireEvent.press(await screen.findByRole("button", { name: /^Unread, 1 hour left/ }));

    await waitFor(() =>
      expect(getRequests(`POST /notifications/${notification.id}/read`)).toHaveLength(1),
    );
    expect(app.getPathname()).toBe("/elections/election-1");
  });

  it("lists, counts and displays a live notification", async () => {
    const notification = buildNotification();
    renderApp("/notifications");
    await screen.findByText("No alerts yet");

    act(() => FakeWebSocket.getLatest().receive({ type: "notification", notification }));

    await screen.findByText(notification.title);
    expect(screen.getByLabelText("Notifications, 1 unread")).toBeOnTheScreen();
    await waitFor(() => expect(getDisplayedIds()).toEqual([notification.alertKey]));
  });
});

describe("the notification permission", () => {
  it("is requested only once the user accepts the offer", async () => {
    services.notifications.getPermission.mockResolvedValue("undetermined");
    renderApp("/notifications");
    const button = await screen.findByRole("button", { name: "Turn on alerts" });
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    fireEvent.press(button);

    await waitFor(() => expect(screen.queryByText("Turn on alerts")).toBeNull());
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("has a link to Settings once refused", async () => {
    services.notifications.getPermission.mockResolvedValue("denied");
    renderApp("/notifications");

    fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

    expect(services.notifications.openSettings).toHaveBeenCalled();
  });

  it("leads to triggers when it is granted in Settings", async () => {
    const triggers = trackTriggers();
    mockApi({ "GET /me/alert-schedule": { items: [buildPlannedAlert()] } });
    services.notifications.getPermission.mockResolvedValue("denied");
    renderApp("/notifications");
    await screen.findByText("Alerts are off on this phone");
    await setAppState("background");
    services.notifications.getPermission.mockResolvedValue("granted");

    await setAppState("active");

    await waitFor(() => expect(triggers.size).toBe(1));
  });
});

describe("muted kinds", () => {
  it("come from the server", async () => {
    renderApp("/account/notifications", { user: buildUser({ mutedKinds: ["update"] }) });

    await waitFor(() => expect(useSettingsStore.getState().mutedKinds).toEqual(["update"]));
  });

  it("revert when the save fails", async () => {
    mockApi({ "PUT /me/notification-settings": failWithNetworkError });
    renderApp("/account/notifications");

    fireEvent(await screen.findByLabelText("Voting deadlines"), "valueChange", false);

    await screen.findByText(/We couldn't reach the server/);
    await waitFor(() => expect(useSettingsStore.getState().mutedKinds).toEqual([]));
  });
});

it("registers the device and the background task for a signed-in user", async () => {
  renderApp("/");

  await waitFor(() => expect(getRequests("PUT /devices")).toHaveLength(1));
  expect(services.backgroundTask.register).toHaveBeenCalled();
});

it("cancels the triggers and the background task on sign-out", async () => {
  const triggers = trackTriggers();
  mockApi({ "GET /me/alert-schedule": { items: [buildPlannedAlert()] } });
  renderApp("/");
  await waitFor(() => expect(triggers.size).toBe(1));

  await act(() => signOut());

  await waitFor(() => expect(services.backgroundTask.unregister).toHaveBeenCalled());
  expect(triggers.size).toBe(0);
});
