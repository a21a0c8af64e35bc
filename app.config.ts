import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

// Expo loads this file without Metro, so it cannot import constants/colors.ts.
const LIGHT_BACKGROUND = "#f5f5f5";
const DARK_BACKGROUND = "#171717";
const PRIMARY_COLOR = "#2563eb";

/** Returns the host that passkeys and links belong to, or null for a development server. */
function getServerHost(): string | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (apiUrl.startsWith("https://")) {
    return new URL(apiUrl).hostname;
  }
  if (process.env.NODE_ENV === "production") {
    throw new Error(
      "A release build needs EXPO_PUBLIC_API_URL set to the server's https address, " +
        `such as https://vote.example.edu. It is ${apiUrl ? `"${apiUrl}"` : "not set"}.`,
    );
  }
  return null;
}

// A function, because Expo loads this module once, before it sets NODE_ENV and reads `.env` files.
export default function createConfig(): ExpoConfig {
  const appId = process.env.APP_ID ?? "edu.example.hustings";
  const buildNumber = process.env.BUILD_NUMBER ?? "1";
  const serverHost = getServerHost();

  return {
    name: "Hustings",
    slug: "hustings",
    version,
    scheme: "hustings",
    platforms: ["ios", "android"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: PRIMARY_COLOR,
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      associatedDomains: serverHost
        ? [`applinks:${serverHost}`, `webcredentials:${serverHost}`]
        : [],
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon-foreground.png",
        monochromeImage: "./assets/adaptive-icon-foreground.png",
        backgroundImage: "./assets/adaptive-icon-background.png",
      },
      intentFilters: serverHost
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: [{ scheme: "https", host: serverHost, pathPrefix: "/elections/" }],
            },
          ]
        : [],
      // Expo's template and the libraries declare these for features that the app does not use.
      // DETECT_SCREEN_CAPTURE stays, because expo-screen-capture crashes at launch without it.
      blockedPermissions: [
        "android.permission.ACCESS_NOTIFICATION_POLICY",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_IMAGES",
        "android.permission.SCHEDULE_EXACT_ALARM",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      "expo-router",
      "expo-background-task",
      "expo-secure-store",
      "@react-native-community/datetimepicker",
      [
        "expo-local-authentication",
        { faceIDPermission: "Hustings uses Face ID to unlock the app and to confirm your ballot." },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Hustings uses the photo you choose as a candidate's picture.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/app-mark.png",
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: "./assets/app-mark.png", backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        "expo-build-properties",
        {
          android: {
            // Notifee ships its Android core in this directory. The path is relative to android/app.
            extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"],
          },
        },
      ],
      ["./plugins/with-notification-icon", { image: "./assets/notification-icon.png" }],
    ],
    extra: { bugsnag: { apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY } },
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}
