import type { NotificationTap, Notifications } from "./types";

interface TapDispatcher {
  dispatchTap(tap: NotificationTap): void;
  addTapListener: Notifications["addTapListener"];
}

/** Holds the latest tap until a listener exists, since a tap can launch the app. */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Set<(tap: NotificationTap) => void>();
  let pendingTap: NotificationTap | null = null;

  function dispatchTap(tap: NotificationTap): void {
    pendingTap = listeners.size === 0 ? tap : null;
    listeners.forEach((listener) => listener(tap));
  }

  return {
    dispatchTap,
    addTapListener(listener) {
      listeners.add(listener);
      if (pendingTap) {
        dispatchTap(pendingTap);
      }
      return () => listeners.delete(listener);
    },
  };
}
