import type { ComponentType } from "react";

/** Keychain on iOS, Keystore-backed storage on Android. Keys match `[\w.-]+`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Synchronous storage, in the shape that zustand's and TanStack Query's persisters accept. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}

export type BiometricKind = "face" | "fingerprint";
export type BiometricResult = "success" | "cancelled" | "failed" | "unavailable";

export interface Biometrics {
  /** Returns null when the phone has no sensor or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  authenticate(promptMessage: string): Promise<BiometricResult>;
}

/** WebAuthn options or a credential as JSON, with binary fields in base64url. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies take the `publicKey` member of the server's challenge. */
export interface Passkeys {
  isSupported(): boolean;
  /** Returns null when the user cancels, and rejects on any other failure. */
  createCredential(publicKeyOptions: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Returns null when the user cancels, and rejects on any other failure. */
  getCredential(publicKeyOptions: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";
export type NotificationKind = "newElection" | "deadline" | "update" | "results";

export interface LocalNotification {
  /** Displaying or scheduling an id again replaces the earlier notification. */
  id: string;
  kind: NotificationKind;
  electionId: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. Must be in the future. */
  timestamp: number;
}

export interface NotificationTap {
  notificationId: string;
  electionId: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelScheduled(ids: string[]): Promise<void>;
  /** Cancels every scheduled notification and removes every displayed one. */
  cancelAll(): Promise<void>;
  /**
   * Returns the unsubscribe function. A tap that arrives while there is no listener, as on a cold
   * start, is held and delivered once to the next listener.
   */
  addTapListener(listener: (tap: NotificationTap) => void): () => void;
}

export interface BackgroundTask {
  /** Call while the entry module loads: the system may run `task` without mounting React. */
  define(task: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface CrashReporter {
  /** Takes no free-form context, so that a ballot choice cannot reach a report. */
  reportError(error: unknown, electionId?: string): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>;
}

export interface UploadRequest {
  url: string;
  method: "POST" | "PUT";
  headers: Record<string, string>;
  /** Receives the percentage of the body that has been sent. */
  onProgress: (percent: number) => void;
  timeoutMs: number;
}

export interface PickedFile {
  name: string;
  /** A local address that `expo-image` can display. */
  uri: string;
  byteCount: number;
  /**
   * Sends the file as the multipart field `file`, with the progress that `fetch` cannot report.
   * Rejects only when no response arrives.
   */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}

/** Both methods return null when the user cancels. */
export interface FilePicker {
  /** Returns a square JPEG that the user has cropped. */
  pickPhoto(): Promise<PickedFile | null>;
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
}

export type DateTimePickerProps = Readonly<{
  /** The accessible name. The caller renders the visible label. */
  label: string;
  value: Date;
  /** `value` as text, for platforms whose picker is a dialog that a button opens. */
  formattedValue: string;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}>;

export type ColorSchemePreference = "system" | "light" | "dark";

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface Services {
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  /** For ballot drafts. Its encryption key is in secure storage. */
  encryptedStorage: KeyValueStorage;
  biometrics: Biometrics;
  passkeys: Passkeys;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  setColorScheme(preference: ColorSchemePreference): void;
  /** Blanks the app in Android's app switcher and screenshots. Does nothing on iOS. */
  setScreenCaptureBlocked(isBlocked: boolean): void;
}
