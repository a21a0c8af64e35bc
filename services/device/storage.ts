import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { createMMKV, type MMKV } from "react-native-mmkv";

import type { KeyValueStorage, Services } from "../types";

const INSTALLATION_ID_KEY = "keychain-installation-id";
const ENCRYPTION_KEY_NAME = "storage-encryption-key";

function adaptMmkv(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

function createKeychainOptions(storage: KeyValueStorage): SecureStore.SecureStoreOptions {
  const installationId = storage.getItem(INSTALLATION_ID_KEY) ?? randomUUID();
  storage.setItem(INSTALLATION_ID_KEY, installationId);
  return {
    // The iOS keychain outlives the app. Without a service name per installation, reinstalling
    // would keep the session and drop the biometric lock setting.
    keychainService: `hustings.${installationId}`,
    // Readable by the background task on a locked phone, and never restored to another phone.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
}

function createEncryptedMmkv(keychainOptions: SecureStore.SecureStoreOptions): MMKV {
  let encryptionKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, keychainOptions);
  if (!encryptionKey) {
    // MMKV takes a key of at most 32 bytes, as text.
    encryptionKey = randomUUID().replaceAll("-", "");
    SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, keychainOptions);
  }
  return createMMKV({
    id: "encrypted",
    // Neither platform backs up the cache directory.
    path: decodeURIComponent(new URL("mmkv", Paths.cache.uri).pathname),
    encryptionKey,
    encryptionType: "AES-256",
  });
}

export function createStorageServices(): Pick<
  Services,
  "secureStorage" | "storage" | "encryptedStorage"
> {
  const storage = adaptMmkv(createMMKV({ id: "app" }));
  const keychainOptions = createKeychainOptions(storage);
  return {
    storage,
    encryptedStorage: adaptMmkv(createEncryptedMmkv(keychainOptions)),
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, keychainOptions),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
      removeItem: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
    },
  };
}
