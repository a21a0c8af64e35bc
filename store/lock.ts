import { AppState, type AppStateStatus } from "react-native";
import { create } from "zustand";

import { useIsSignedIn } from "./session";
import { useSettingsStore } from "./settings";

/** Long enough to fetch an e-mailed code from another app. */
export const RELOCK_DELAY_MS = 5 * 60_000;

interface LockState {
  /** Whether the user has proved who they are since the launch or the last long absence. */
  isVerified: boolean;
  isAppActive: boolean;
}

export const useLockStore = create<LockState>(() => ({ isVerified: false, isAppActive: true }));

export function unlockApp(): void {
  useLockStore.setState({ isVerified: true });
}

export function useIsLockEnabled(): boolean {
  const isSignedIn = useIsSignedIn();
  return useSettingsStore((settings) => settings.biometricLock) && isSignedIn;
}

export function useIsLocked(): boolean {
  const isLockEnabled = useIsLockEnabled();
  return useLockStore((state) => !state.isVerified) && isLockEnabled;
}

/** Also true while the app is inactive, which is when iOS shows it in the app switcher. */
export function useIsContentHidden(): boolean {
  const isLockEnabled = useIsLockEnabled();
  return useLockStore((state) => !state.isVerified || !state.isAppActive) && isLockEnabled;
}

/** Locks the app when it returns after `RELOCK_DELAY_MS` in the background. Returns the cleanup. */
export function subscribeToRelock(): () => void {
  let backgroundedAt: number | null = null;

  function handleAppState(status: AppStateStatus): void {
    if (status === "background") backgroundedAt ??= Date.now();
    if (status !== "active") {
      useLockStore.setState({ isAppActive: false });
      return;
    }
    // A negative duration means that the clock was set back, which must not avoid the lock.
    const durationMs = backgroundedAt === null ? 0 : Date.now() - backgroundedAt;
    const isBrief = durationMs >= 0 && durationMs < RELOCK_DELAY_MS;
    backgroundedAt = null;
    useLockStore.setState((state) => ({
      isAppActive: true,
      isVerified: state.isVerified && isBrief,
    }));
  }

  const subscription = AppState.addEventListener("change", handleAppState);
  return () => subscription.remove();
}
