import { View } from "react-native";

import { createAsyncStorage } from "@/dev/stand-ins/storage";
import type { DateTimePickerProps, KeyValueStorage, Services } from "@/services";
import { createTapDispatcher } from "@/services/tap-dispatcher";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Every device function is a `jest.fn` that succeeds. */
function createFakeServices() {
  const { addTapListener, dispatchTap } = createTapDispatcher();
  const fakes = {
    secureStorage: createAsyncStorage(createMemoryStorage()),
    storage: createMemoryStorage(),
    encryptedStorage: createMemoryStorage(),
    biometrics: {
      getEnrolledKind: jest.fn().mockResolvedValue("face"),
      authenticate: jest.fn().mockResolvedValue("success"),
    },
    passkeys: {
      isSupported: jest.fn().mockReturnValue(true),
      createCredential: jest.fn().mockResolvedValue({ id: "credential" }),
      getCredential: jest.fn().mockResolvedValue({ id: "credential" }),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue("granted"),
      openSettings: jest.fn().mockResolvedValue(undefined),
      display: jest.fn().mockResolvedValue(undefined),
      schedule: jest.fn().mockResolvedValue(undefined),
      getScheduledIds: jest.fn().mockResolvedValue([]),
      cancelScheduled: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      addTapListener,
    },
    backgroundTask: {
      define: jest.fn(),
      register: jest.fn().mockResolvedValue(undefined),
      unregister: jest.fn().mockResolvedValue(undefined),
    },
    crashReporter: { reportError: jest.fn() },
    fileSharing: { shareFile: jest.fn().mockResolvedValue(undefined) },
    filePicker: {
      pickPhoto: jest.fn().mockResolvedValue(null),
      pickDocument: jest.fn().mockResolvedValue(null),
    },
    // Change it with `fireEvent(screen.getByLabelText(label), "change", date)`.
    DateTimePicker: ({ label, onChange }: DateTimePickerProps) => (
      <View accessible aria-label={label} onChange={onChange} />
    ),
    setColorScheme: jest.fn(),
    setScreenCaptureBlocked: jest.fn(),
  } satisfies Services;
  return { ...fakes, tapNotification: dispatchTap };
}

/** The services of the current test. They are replaced before each one. */
export const services = createFakeServices();

export function resetServices() {
  Object.assign(services, createFakeServices());
}
