import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { ScheduledNotification } from "@/services";

import { createPersistStorage } from "./storage";

/** Well over one page of the inbox, which is as far back as the background task looks. */
const MAX_SHOWN_KEY_COUNT = 200;

/** What this phone has shown or scheduled for the signed-in account. A trigger's id is its alert key. */
interface AlertLog {
  shownKeys: string[];
  triggers: ScheduledNotification[];
  /** The `createdAt` of the newest notification that was listed while the app was on screen. */
  listedUntil: string | null;
}

const EMPTY_LOG: AlertLog = { shownKeys: [], triggers: [], listedUntil: null };

export const useAlertLogStore = create<AlertLog>()(
  persist(() => EMPTY_LOG, {
    name: "alert-log",
    storage: createPersistStorage("storage"),
    skipHydration: true,
  }),
);

export function recordShownAlerts(alertKeys: string[]): void {
  useAlertLogStore.setState(({ shownKeys, triggers }) => ({
    shownKeys: [...shownKeys, ...alertKeys].slice(-MAX_SHOWN_KEY_COUNT),
    triggers: triggers.filter(({ id }) => !alertKeys.includes(id)),
  }));
}

export function recordTrigger(trigger: ScheduledNotification): void {
  useAlertLogStore.setState(({ triggers }) => ({
    triggers: [...triggers.filter(({ id }) => id !== trigger.id), trigger],
  }));
}

export function removeTriggers(alertKeys: string[]): void {
  useAlertLogStore.setState(({ triggers }) => ({
    triggers: triggers.filter(({ id }) => !alertKeys.includes(id)),
  }));
}

export function clearAlertLog(): void {
  useAlertLogStore.setState(EMPTY_LOG);
}
