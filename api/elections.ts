import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import type { operations } from "./schema";
import type { Election, Schemas } from "./types";

type ListQuery = NonNullable<operations["list_elections"]["parameters"]["query"]>;
export type Segment = NonNullable<ListQuery["segment"]>;

export const electionKeys = {
  all: ["elections"],
  lists: ["elections", "list"],
  list: (segment: Segment) => ["elections", "list", segment] as const,
  detail: (id: string) => ["elections", "detail", id] as const,
};

export function useElections(
  segment: Segment,
): UseInfiniteQueryResult<InfiniteData<Schemas["ElectionPage"]>> {
  return useInfiniteQuery({
    queryKey: electionKeys.list(segment),
    queryFn: ({ pageParam }) =>
      readData(api.GET("/elections", { params: { query: { segment, cursor: pageParam } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function createElectionQuery(id: string): UseQueryOptions<Election> {
  return {
    queryKey: electionKeys.detail(id),
    queryFn: () => readData(api.GET("/elections/{id}", { params: { path: { id } } })),
  };
}

export function useElection(id: string): UseQueryResult<Election> {
  return useQuery(createElectionQuery(id));
}
