import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { ColorSchemePreference, NotificationKind } from "@/services";

import { createPersistStorage } from "./storage";

interface Settings {
  theme: ColorSchemePreference;
  biometricLock: boolean;
  mutedKinds: NotificationKind[];
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ theme: "system", biometricLock: false, mutedKinds: [] }), {
    name: "settings",
    storage: createPersistStorage("storage"),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
