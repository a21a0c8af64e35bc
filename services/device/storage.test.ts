import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import { createStorageServices } from "./storage";

const mockKeychain = new Map<string, string>();
const mockFiles = new Map<string, Map<string, string>>();

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => ({ Paths: { cache: { uri: "file:///App%20Data/Caches/" } } }));

jest.mock("expo-secure-store", () => {
  const getItem = (key: string, options: { keychainService: string }) =>
    mockKeychain.get(`${options.keychainService}/${key}`) ?? null;
  const setItem = jest.fn((key: string, value: string, options: { keychainService: string }) => {
    mockKeychain.set(`${options.keychainService}/${key}`, value);
  });
  return {
    ...jest.requireActual("expo-secure-store"),
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItem,
    setItem,
    getItemAsync: getItem,
    setItemAsync: setItem,
  };
});

// The library's own mock forgets its values between instances, as a restart must not.
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(({ id }: { id: string }) => {
    const values = mockFiles.get(id) ?? new Map();
    mockFiles.set(id, values);
    return { getString: values.get.bind(values), set: values.set.bind(values) };
  }),
}));

function getEncryptedConfiguration() {
  return jest.mocked(createMMKV).mock.lastCall![0]!;
}

beforeEach(() => {
  mockKeychain.clear();
  mockFiles.clear();
});

it("encrypts drafts with a 32-byte key from the keychain", () => {
  createStorageServices();

  expect(getEncryptedConfiguration().encryptionKey).toHaveLength(32);
  expect([...mockKeychain.values()]).toEqual([getEncryptedConfiguration().encryptionKey]);
});

it("uses the same key after a restart", () => {
  createStorageServices();
  const firstKey = getEncryptedConfiguration().encryptionKey;

  createStorageServices();

  expect(getEncryptedConfiguration().encryptionKey).toBe(firstKey);
});

it("keeps drafts in the cache directory, which is not backed up", () => {
  createStorageServices();

  expect(getEncryptedConfiguration().path).toBe("/App Data/Caches/mmkv");
});

it("ties the session to this phone", async () => {
  await createStorageServices().secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    "session",
    "token",
    expect.objectContaining({ keychainAccessible: "afterFirstUnlockThisDeviceOnly" }),
  );
});

it("keeps the session after a restart", async () => {
  await createStorageServices().secureStorage.setItem("session", "token");

  expect(await createStorageServices().secureStorage.getItem("session")).toBe("token");
});

it("forgets the session after a reinstall that leaves the keychain", async () => {
  await createStorageServices().secureStorage.setItem("session", "token");

  mockFiles.clear();

  expect(await createStorageServices().secureStorage.getItem("session")).toBeNull();
});
