import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { Appearance } from "react-native";

import type { ColorSchemePreference, Services } from "../types";
import { backgroundTask } from "./background-task";
import { biometrics } from "./biometrics";
import { createCrashReporter } from "./crash-reporter";
import { DateTimePicker } from "./date-time-picker";
import { filePicker, fileSharing } from "./files";
import { createNotifications } from "./notifications";
import { passkeys } from "./passkeys";
import { setScreenCaptureBlocked } from "./screen-capture";
import { createStorageServices } from "./storage";

function setColorScheme(preference: ColorSchemePreference): void {
  Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
}

export function createDeviceServices(): Services {
  // NetInfo would otherwise probe a third party's address. Configuring it drops every listener,
  // so this comes before Bugsnag adds its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const crashReporter = createCrashReporter(Constants.expoConfig?.extra?.bugsnag.apiKey);
  const storageServices = createStorageServices();
  return {
    ...storageServices,
    biometrics,
    passkeys,
    notifications: createNotifications(storageServices.storage),
    backgroundTask,
    crashReporter,
    fileSharing,
    filePicker,
    DateTimePicker,
    setColorScheme,
    setScreenCaptureBlocked,
  };
}
