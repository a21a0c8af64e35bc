import type {
  BiometricKind,
  BiometricResult,
  LocalNotification,
  NotificationPermission,
  NotificationTap,
  ScheduledNotification,
} from "@/services/types";

/** The simulated phone: how it answers, and what the app has asked of it. */
export interface StandInState {
  biometricKind: BiometricKind | null;
  /** With "pending", the prompt is never answered. */
  biometricResult: BiometricResult | "pending";
  biometricPrompts: string[];
  notificationPermission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  permissionResponse: "granted" | "denied";
  settingsOpenCount: number;
  displayedNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  /** The tap that launches the app. The next page load consumes it. */
  launchTap: NotificationTap | null;
  isBackgroundTaskRegistered: boolean;
  sharedFiles: { name: string; mimeType: string; text: string }[];
  reportedErrors: { message: string; electionId?: string }[];
}

interface StandInControls {
  getState(): StandInState;
  updateState(changes: Partial<StandInState>): void;
  tapNotification(tap: NotificationTap): void;
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    standIns: StandInControls;
  }
}

/** The state is in `localStorage`, so that it survives a reload as a phone's survives a restart. */
export const STATE_STORAGE_KEY = "stand-ins";
export const SECURE_STORAGE_PREFIX = "secure:";
export const STORAGE_PREFIX = "storage:";
export const ENCRYPTED_STORAGE_PREFIX = "encrypted:";

const INITIAL_STATE: StandInState = {
  biometricKind: "face",
  biometricResult: "success",
  biometricPrompts: [],
  notificationPermission: "undetermined",
  permissionResponse: "granted",
  settingsOpenCount: 0,
  displayedNotifications: [],
  scheduledNotifications: [],
  launchTap: null,
  isBackgroundTaskRegistered: false,
  sharedFiles: [],
  reportedErrors: [],
};

export function getState(): StandInState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STATE_STORAGE_KEY) ?? "{}") };
}

export function updateState(changes: Partial<StandInState>): void {
  localStorage.setItem(STATE_STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));
}
