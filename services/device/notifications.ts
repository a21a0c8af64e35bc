import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import escapeHtml from "escape-html";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { PALETTES } from "@/constants/colors";
import { messages } from "@/lib/i18n";

import { createTapDispatcher } from "../tap-dispatcher";
import type {
  KeyValueStorage,
  LocalNotification,
  NotificationPermission,
  Notifications,
} from "../types";

const HAS_REQUESTED_KEY = "notification-permission-requested";
const LAST_TAPPED_ID_KEY = "notification-last-tapped-id";

/** Android renders a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === "android" ? escapeHtml(text).replaceAll("\n", "<br>") : text;
}

/** Also creates the Android channel of the notification's kind, which is idempotent. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, kind, electionId, title, body } = notification;
  await notifee.createChannel({
    id: kind,
    name: messages.device.channelNames[kind],
    importance: kind === "deadline" ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: "default",
  });
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { electionId },
    android: {
      channelId: kind,
      smallIcon: "notification_icon",
      color: PALETTES.light.primary,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: "default" },
    },
    ios: { sound: "default", threadId: electionId },
  };
}

function listenForTaps(storage: KeyValueStorage): Notifications["addTapListener"] {
  const { addTapListener, dispatchTap } = createTapDispatcher();

  // Android can report one tap both as an event and as the initial notification.
  function dispatchOnce(notification: Notification | undefined): void {
    const electionId = notification?.data?.electionId;
    const notificationId = notification?.id;
    if (typeof electionId !== "string" || !notificationId) return;
    if (notificationId === storage.getItem(LAST_TAPPED_ID_KEY)) return;
    storage.setItem(LAST_TAPPED_ID_KEY, notificationId);
    dispatchTap({ notificationId, electionId });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      dispatchOnce(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    // iOS reports the launching tap as an event. Android has it only once an activity exists.
    if (Platform.OS === "android") {
      void notifee.getInitialNotification().then((initial) => dispatchOnce(initial?.notification));
    }
    return addTapListener(listener);
  };
}

/** Call while the entry module loads, since Notifee's background handler must exist by then. */
export function createNotifications(storage: KeyValueStorage): Notifications {
  function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
    if (authorizationStatus !== AuthorizationStatus.DENIED) return "granted";
    // Android 13 and later report "denied" before the first request too.
    const canStillAsk =
      Platform.OS === "android" && Platform.Version >= 33 && !storage.getItem(HAS_REQUESTED_KEY);
    return canStillAsk ? "undetermined" : "denied";
  }

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission();
      storage.setItem(HAS_REQUESTED_KEY, "true");
      return toPermission(settings);
    },
    // Notifee's own function does nothing on iOS.
    openSettings: () =>
      Platform.OS === "android" ? notifee.openNotificationSettings() : openSettings(),
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule(notification) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // Android 14 denies exact alarms by default. This type needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelScheduled(ids) {
      await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
    },
    async cancelAll() {
      storage.removeItem(LAST_TAPPED_ID_KEY);
      await notifee.cancelAllNotifications();
    },
    addTapListener: listenForTaps(storage),
  };
}
