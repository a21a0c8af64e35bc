import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { createMemoryStorage } from "@/test/services";

import type { LocalNotification } from "../types";
import { createNotifications } from "./notifications";

jest.mock("expo-linking");

const library = jest.mocked(notifee);
const isAndroid = Platform.OS === "android";

const NOTIFICATION: LocalNotification = {
  id: "deadline-1",
  kind: "deadline",
  electionId: "election-1",
  title: "1 hour left to vote",
  body: "Student Government closes at 8:00 PM.",
};
const TAPPED = { id: "deadline-1", data: { electionId: "election-1" } };
const EXPECTED_TAP = { notificationId: "deadline-1", electionId: "election-1" };

function mockAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  library.getNotificationSettings.mockResolvedValue(settings);
  library.requestPermission.mockResolvedValue(settings);
}

function emitEvent(source: "onForegroundEvent" | "onBackgroundEvent", type: EventType) {
  return library[source].mock.calls[0][0]({ type, detail: { notification: TAPPED } });
}

let notifications: ReturnType<typeof createNotifications>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(isAndroid ? 34 : "18.0");
  library.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications(createMemoryStorage());
});

describe("permission", () => {
  it("is undetermined before the first request", async () => {
    mockAuthorization(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);

    expect(await notifications.getPermission()).toBe("undetermined");
  });

  it("stays denied after the user refuses", async () => {
    mockAuthorization(AuthorizationStatus.DENIED);

    expect(await notifications.requestPermission()).toBe("denied");
    expect(await notifications.getPermission()).toBe("denied");
  });

  it("is granted when the user allows it", async () => {
    mockAuthorization(AuthorizationStatus.AUTHORIZED);

    expect(await notifications.requestPermission()).toBe("granted");
  });

  it("opens the platform's settings page", async () => {
    await notifications.openSettings();

    expect(isAndroid ? library.openNotificationSettings : openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("triggers", () => {
  it("schedules an inexact alarm at the timestamp", async () => {
    await notifications.schedule({ ...NOTIFICATION, timestamp: 2_000_000_000_000 });

    expect(library.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: "deadline-1", data: { electionId: "election-1" } }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: 2_000_000_000_000,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  });

  it("cancels only the given ids", async () => {
    await notifications.cancelScheduled(["a", "b"]);

    expect(library.cancelTriggerNotification.mock.calls).toEqual([["a"], ["b"]]);
  });

  it("cancels nothing for an empty list", async () => {
    await notifications.cancelScheduled([]);

    expect(library.cancelTriggerNotification).not.toHaveBeenCalled();
    expect(library.cancelTriggerNotifications).not.toHaveBeenCalled();
  });
});

describe("display", () => {
  it("uses a channel named after the kind", async () => {
    await notifications.display(NOTIFICATION);

    expect(library.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: "deadline", name: "Voting deadlines" }),
    );
    expect(library.displayNotification.mock.calls[0][0].android?.channelId).toBe("deadline");
  });

  it("keeps an officer's text from being read as HTML", async () => {
    await notifications.display({ ...NOTIFICATION, body: "<b>Q&A</b>" });

    expect(library.displayNotification.mock.calls[0][0].body).toBe(
      isAndroid ? "&lt;b&gt;Q&amp;A&lt;/b&gt;" : "<b>Q&A</b>",
    );
  });
});

describe("taps", () => {
  it.each(["onForegroundEvent", "onBackgroundEvent"] as const)(
    "delivers a tap from %s",
    async (source) => {
      const listener = jest.fn();
      notifications.addTapListener(listener);

      await emitEvent(source, EventType.PRESS);

      expect(listener.mock.calls).toEqual([[EXPECTED_TAP]]);
    },
  );

  it("ignores a dismissal", async () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);

    await emitEvent("onForegroundEvent", EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it("delivers the launching tap once, to a listener that is added later", async () => {
    const listener = jest.fn();
    const initialNotification = Promise.resolve({
      notification: TAPPED,
      pressAction: { id: "default" },
    });
    library.getInitialNotification.mockReturnValue(initialNotification);
    await emitEvent("onBackgroundEvent", EventType.PRESS);

    notifications.addTapListener(listener);
    await initialNotification;

    expect(listener.mock.calls).toEqual([[EXPECTED_TAP]]);
  });
});
