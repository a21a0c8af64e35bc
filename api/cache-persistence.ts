import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type Persister,
} from "@tanstack/react-query-persist-client";

import { getServices } from "@/services";
import { useSessionStore } from "@/store/session";

import { configQuery } from "./config";
import { CACHE_MAX_AGE_MS, queryClient } from "./query-client";

/** Change this when a cached response changes shape, so that an updated app discards the old one. */
const CACHE_VERSION = 1;

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: getServices().storage,
    key: "query-cache",
    throttleTime: 250,
  });
}

/** A stored cache is restored only for the account that wrote it. */
function getCacheBuster(): string {
  return `${CACHE_VERSION}:${useSessionStore.getState().session?.userId}`;
}

/** The default drops a query whose refetch failed, which is the data needed offline. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister: createPersister(),
    buster: getCacheBuster(),
    maxAge: CACHE_MAX_AGE_MS,
  });
}

/** Stores the cache as it changes, and clears it when the session ends. Returns the cleanup. */
export function persistCache(): () => void {
  const persister = createPersister();
  const unsubscribeFromCache = persistQueryClientSubscribe({
    queryClient,
    persister: {
      ...persister,
      persistClient: (client) => persister.persistClient({ ...client, buster: getCacheBuster() }),
    },
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });

  const unsubscribeFromSession = useSessionStore.subscribe((state, previous) => {
    if (state.session || !previous.session) return;
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== configQuery.queryKey[0],
    });
    void persister.removeClient();
  });

  return () => {
    unsubscribeFromCache();
    unsubscribeFromSession();
  };
}
