import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import type { Schemas } from "./types";

/** Without `electionId`, returns the events that belong to no election. */
export function useAuditEvents(
  electionId?: string,
): UseInfiniteQueryResult<InfiniteData<Schemas["AuditPage"]>> {
  return useInfiniteQuery({
    queryKey: ["audit-events", electionId],
    queryFn: ({ pageParam: cursor }) =>
      electionId
        ? readData(
            api.GET("/elections/{id}/audit-events", {
              params: { path: { id: electionId }, query: { cursor } },
            }),
          )
        : readData(api.GET("/admin/audit-events", { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Every officer action adds an event, so the log is refetched each time it opens.
    staleTime: 0,
  });
}
