import type { BackgroundTask, Notifications } from "@/services/types";
import { createTapDispatcher } from "@/services/tap-dispatcher";

import { getState, updateState } from "./state";

const { addTapListener, dispatchTap } = createTapDispatcher();

export { dispatchTap };

export function dispatchLaunchTap(): void {
  const { launchTap } = getState();
  if (launchTap) {
    updateState({ launchTap: null });
    dispatchTap(launchTap);
  }
}

export const notifications: Notifications = {
  getPermission: async () => getState().notificationPermission,
  async requestPermission() {
    if (getState().notificationPermission === "undetermined") {
      updateState({ notificationPermission: getState().permissionResponse });
    }
    return getState().notificationPermission;
  },
  async openSettings() {
    updateState({ settingsOpenCount: getState().settingsOpenCount + 1 });
  },
  async display(notification) {
    const { notificationPermission, displayedNotifications } = getState();
    if (notificationPermission === "granted") {
      updateState({ displayedNotifications: [...displayedNotifications, notification] });
    }
  },
  async schedule(notification) {
    if (notification.timestamp <= Date.now()) {
      throw new Error(`timestamp ${notification.timestamp} must be in the future.`);
    }
    const others = getState().scheduledNotifications.filter(({ id }) => id !== notification.id);
    updateState({ scheduledNotifications: [...others, notification] });
  },
  getScheduledIds: async () => getState().scheduledNotifications.map(({ id }) => id),
  async cancelScheduled(ids) {
    const remaining = getState().scheduledNotifications.filter(({ id }) => !ids.includes(id));
    updateState({ scheduledNotifications: remaining });
  },
  async cancelAll() {
    updateState({ scheduledNotifications: [], displayedNotifications: [] });
  },
  addTapListener,
};

let definedTask: (() => Promise<void>) | undefined;

export const backgroundTask: BackgroundTask = {
  define(task) {
    definedTask = task;
  },
  register: async () => updateState({ isBackgroundTaskRegistered: true }),
  unregister: async () => updateState({ isBackgroundTaskRegistered: false }),
};

export async function runBackgroundTask(): Promise<void> {
  if (!definedTask || !getState().isBackgroundTaskRegistered) {
    throw new Error("The background task is not both defined and registered.");
  }
  await definedTask();
}
