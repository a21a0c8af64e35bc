import { useEffect, useState } from "react";

import { stopAlertsOnSessionEnd } from "@/api/alert-delivery";
import { persistCache } from "@/api/cache-persistence";
import { startLiveUpdates } from "@/api/live";
import { subscribeToDeviceState } from "@/api/query-client";
import { restoreState } from "@/api/restore-state";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";
import { isOffline, useConnectionStore } from "@/store/connection";
import { subscribeToRelock } from "@/store/lock";

import { useIsInBackground } from "./use-is-in-background";

/** VoiceOver has no live regions, so it would miss the Offline banner. Returns the cleanup. */
function announceConnectionLoss(): () => void {
  return useConnectionStore.subscribe((state, previous) => {
    if (isOffline(state) && !isOffline(previous)) announceMessage(messages.common.offline);
  });
}

/** Restores stored state, then keeps the query cache stored and current. Returns true once restored. */
export function useStartup(): boolean {
  const { crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  // iOS mounts React for the background task too, when secure storage may be unreadable.
  const shouldRestore = !useIsInBackground() && !isRestored;

  useEffect(() => {
    if (!shouldRestore) return;
    void restoreState()
      .catch((error: unknown) => crashReporter.reportError(error))
      .finally(() => setIsRestored(true));
  }, [shouldRestore, crashReporter]);

  useEffect(() => (isRestored ? persistCache() : undefined), [isRestored]);
  useEffect(() => (isRestored ? startLiveUpdates() : undefined), [isRestored]);
  useEffect(() => subscribeToDeviceState(), []);
  useEffect(() => stopAlertsOnSessionEnd(), []);
  useEffect(() => subscribeToRelock(), []);
  useEffect(() => announceConnectionLoss(), []);

  return isRestored;
}
