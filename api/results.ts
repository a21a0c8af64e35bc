import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, readData } from "./client";
import { electionKeys } from "./elections";
import { queryClient } from "./query-client";
import type { ElectionSummary, Results, Schemas } from "./types";

/** The breakdown has no live event, so it is polled while the election is open. */
const BREAKDOWN_POLL_INTERVAL_MS = 15_000;

/** Both keys start with `electionKeys.all`, so whatever invalidates elections covers them. */
export const resultsKeys = {
  results: (id: string) => ["elections", "results", id] as const,
  breakdown: (id: string) => ["elections", "turnout", id] as const,
};

export function useResults(id: string): UseQueryResult<Results> {
  return useQuery({
    queryKey: resultsKeys.results(id),
    queryFn: () => readData(api.GET("/elections/{id}/results", { params: { path: { id } } })),
  });
}

/** The server allows this to the election's managers while it is open, and to everyone after. */
export function useTurnoutBreakdown({
  id,
  status,
}: Pick<ElectionSummary, "id" | "status">): UseQueryResult<Schemas["TurnoutBreakdown"]> {
  return useQuery({
    queryKey: resultsKeys.breakdown(id),
    queryFn: () => readData(api.GET("/elections/{id}/turnout", { params: { path: { id } } })),
    refetchInterval: status === "open" && BREAKDOWN_POLL_INTERVAL_MS,
  });
}

/** Refetches whatever is on screen of one election: its detail, results and turnout. */
export function refetchElection(id: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: electionKeys.all,
    predicate: ({ queryKey }) => queryKey.includes(id),
  });
}

/** Returns bytes: decoding would drop a byte order mark, and with it the certified digest. */
export async function fetchResultsCsv(id: string): Promise<Uint8Array> {
  const call = api.GET("/elections/{id}/results.csv", {
    params: { path: { id } },
    parseAs: "arrayBuffer",
  });
  return new Uint8Array(await readData(call));
}

export async function fetchBallotsBlt(id: string, questionId: string): Promise<Uint8Array> {
  const call = api.GET("/elections/{id}/questions/{questionId}/ballots.blt", {
    params: { path: { id, questionId } },
    parseAs: "arrayBuffer",
  });
  return new Uint8Array(await readData(call));
}
