import { AppState } from "react-native";

import { useConnectionStore } from "@/store/connection";
import { getSessionToken, useSessionStore } from "@/store/session";

import { API_URL } from "../client";
import { applyLiveEvent, invalidateElections } from "./cache-updates";
import { LiveClient } from "./client";

export { getElectionRoom } from "./cache-updates";

/** Every client receives `electionsChanged` at once, so each refetches after a random delay. */
const MAX_REFETCH_DELAY_MS = 5_000;

export const liveClient = new LiveClient(`${API_URL.replace(/^http/, "ws")}/live`);

/** Connects while the app is signed in, online and in the foreground. Returns the cleanup. */
function manageConnection(): () => void {
  let isInBackground = AppState.currentState === "background";
  let connectedToken: string | undefined;

  function updateConnection(): void {
    const canConnect = !isInBackground && useConnectionStore.getState().hasNetwork;
    const token = canConnect ? getSessionToken() : undefined;
    if (token === connectedToken) return;
    connectedToken = token;
    if (token) liveClient.connect(token);
    else liveClient.disconnect();
  }

  const unsubscribeFromSession = useSessionStore.subscribe(updateConnection);
  const unsubscribeFromConnection = useConnectionStore.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener("change", (status) => {
    // "inactive" is brief on iOS: a biometric prompt or the app switcher.
    isInBackground = status === "background";
    updateConnection();
  });
  updateConnection();

  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnection();
    appStateSubscription.remove();
    liveClient.disconnect();
  };
}

/** Keeps the query cache current from the server's events. Returns the cleanup. */
export function startLiveUpdates(): () => void {
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeFromEvents = liveClient.subscribe((event) => {
    if (event.type !== "electionsChanged") return applyLiveEvent(event);
    refetchTimer ??= setTimeout(() => {
      refetchTimer = undefined;
      invalidateElections();
    }, Math.random() * MAX_REFETCH_DELAY_MS);
  });
  const stopConnection = manageConnection();

  return () => {
    stopConnection();
    unsubscribeFromEvents();
    clearTimeout(refetchTimer);
  };
}
