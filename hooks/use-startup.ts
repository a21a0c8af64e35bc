import { useEffect, useState } from "react";

import { persistCache } from "@/api/cache-persistence";
import { startLiveUpdates } from "@/api/live";
import { subscribeToDeviceState } from "@/api/query-client";
import { restoreState } from "@/api/restore-state";
import { useServices } from "@/services";

/** Restores stored state, then keeps the query cache stored and current. Returns true once restored. */
export function useStartup(): boolean {
  const { crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreState()
      .catch((error: unknown) => crashReporter.reportError(error))
      .finally(() => setIsRestored(true));
  }, [crashReporter]);

  useEffect(() => (isRestored ? persistCache() : undefined), [isRestored]);
  useEffect(() => (isRestored ? startLiveUpdates() : undefined), [isRestored]);
  useEffect(() => subscribeToDeviceState(), []);

  return isRestored;
}
