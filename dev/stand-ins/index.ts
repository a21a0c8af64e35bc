import type { ColorSchemePreference, CrashReporter, Services } from "@/services/types";

import { biometrics } from "./biometrics";
import { DateTimePicker } from "./date-time-picker";
import { filePicker, fileSharing } from "./files";
import {
  backgroundTask,
  dispatchLaunchTap,
  dispatchTap,
  notifications,
  runBackgroundTask,
} from "./notifications";
import { passkeys } from "./passkeys";
import {
  ENCRYPTED_STORAGE_PREFIX,
  getState,
  SECURE_STORAGE_PREFIX,
  STORAGE_PREFIX,
  updateState,
} from "./state";
import { createAsyncStorage, createStorage } from "./storage";

const crashReporter: CrashReporter = {
  reportError(error, electionId) {
    const report = { message: String(error), electionId };
    updateState({ reportedErrors: [...getState().reportedErrors, report] });
  },
};

/** Themes the browser's own controls, as the real service does the system's. */
function setColorScheme(preference: ColorSchemePreference): void {
  document.documentElement.style.colorScheme = preference === "system" ? "light dark" : preference;
}

/** Also exposes `window.standIns`, for end-to-end tests and the browser console. */
export function createStandInServices(): Services {
  window.standIns = { getState, updateState, tapNotification: dispatchTap, runBackgroundTask };
  dispatchLaunchTap();

  return {
    secureStorage: createAsyncStorage(createStorage(SECURE_STORAGE_PREFIX)),
    storage: createStorage(STORAGE_PREFIX),
    encryptedStorage: createStorage(ENCRYPTED_STORAGE_PREFIX),
    biometrics,
    passkeys,
    notifications,
    backgroundTask,
    crashReporter,
    fileSharing,
    filePicker,
    DateTimePicker,
    setColorScheme,
    setScreenCaptureBlocked: () => undefined,
  };
}
