import { create } from "zustand";

interface ConnectionState {
  /** What the system reports. */
  hasNetwork: boolean;
  /** Whether the latest request got a response before its timeout. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isOffline(state: ConnectionState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectionStore(isOffline);
}
