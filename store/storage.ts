import { createJSONStorage, type PersistStorage } from "zustand/middleware";

import { getServices } from "@/services";

/**
 * Adapts a device store for zustand's `persist`. Store modules load before the services are
 * registered, so each call looks the service up, and stores set `skipHydration`.
 */
export function createPersistStorage<State>(
  serviceName: "storage" | "encryptedStorage" | "secureStorage",
): PersistStorage<State> | undefined {
  return createJSONStorage(() => ({
    getItem: (key) => getServices()[serviceName].getItem(key),
    setItem: (key, value) => getServices()[serviceName].setItem(key, value),
    removeItem: (key) => getServices()[serviceName].removeItem(key),
  }));
}
