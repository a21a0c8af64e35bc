import NetInfo from "@react-native-community/netinfo";
import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { DAY_MS } from "@/lib/time";
import { isOffline, useConnectionStore } from "@/store/connection";

import { ApiError } from "./errors";

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A paused query would show a skeleton forever. A failed one shows the offline state.
      networkMode: "always",
      staleTime: 10_000,
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.status >= 500,
    },
    // Nothing is ever queued for later, least of all a ballot.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches when the app returns to the foreground or the connection returns. Returns the cleanup. */
export function subscribeToDeviceState(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false });
  });

  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previous) => {
    const hasNetworkReturned = state.hasNetwork && !previous.hasNetwork;
    if (hasNetworkReturned) {
      void queryClient.invalidateQueries();
    } else if (isOffline(previous) && !isOffline(state)) {
      void queryClient.refetchQueries(
        { type: "active", predicate: (query) => query.state.status === "error" },
        { cancelRefetch: false },
      );
    }
  });

  const appStateSubscription = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromConnection();
    appStateSubscription.remove();
  };
}
