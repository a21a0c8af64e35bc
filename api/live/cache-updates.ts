import type { InfiniteData } from "@tanstack/react-query";

import { electionKeys } from "../elections";
import { historyQuery } from "../history";
import { meQuery } from "../me";
import { queryClient } from "../query-client";
import { resultsKeys } from "../results";
import type { Election, Results, Schemas } from "../types";
import type { LiveEvent } from "./client";

const ROOM_PREFIX = "election:";

export function getElectionRoom(electionId: string): string {
  return `${ROOM_PREFIX}${electionId}`;
}

function getElectionId(room: string): string {
  return room.slice(ROOM_PREFIX.length);
}

/** Keeps the query's age, so that a stream of partial updates never postpones a refetch. */
function patchQuery<Data>(queryKey: readonly unknown[], patch: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state?.data) return;
  const updatedAt = state.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, patch(state.data), { updatedAt });
  // setQueryData clears the flag.
  if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: "none" });
}

function storeTurnout(electionId: string, turnout: Schemas["Turnout"]): void {
  patchQuery<Election>(electionKeys.detail(electionId), (election) =>
    // An election has no turnout before it opens.
    election.turnout ? { ...election, turnout } : election,
  );
  patchQuery<Results>(resultsKeys.results(electionId), (results) =>
    results.isFinal ? results : { ...results, turnout },
  );
  patchQuery<InfiniteData<Schemas["ElectionPage"]>>(electionKeys.list("open"), (list) => ({
    ...list,
    pages: list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === electionId ? { ...item, turnout } : item)),
    })),
  }));
}

function storeResults(results: Results): void {
  queryClient.setQueryData<Results>(resultsKeys.results(results.electionId), (current) =>
    // A live tally can arrive after the response that holds the final one.
    current?.isFinal && !results.isFinal ? undefined : results,
  );
}

function storeUpdate(update: Schemas["ElectionUpdate"]): void {
  patchQuery<Election>(electionKeys.detail(update.electionId), (election) =>
    election.updates.some(({ id }) => id === update.id)
      ? election
      : { ...election, updates: [update, ...election.updates] },
  );
}

/** A status also decides who can vote and what is visible, and only the server knows that. */
export function invalidateElections(): void {
  void queryClient.invalidateQueries({ queryKey: electionKeys.all });
  void queryClient.invalidateQueries({ queryKey: historyQuery.queryKey });
}

export function applyLiveEvent(event: LiveEvent): void {
  switch (event.type) {
    case "turnout":
      return storeTurnout(getElectionId(event.room), event.turnout);
    case "results":
      return storeResults(event.results);
    case "update":
      return storeUpdate(event.update);
    case "status":
      return invalidateElections();
    case "stale":
      return void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    case "unauthorized":
      // The HTTP client ends the session if this request is refused too.
      return void queryClient.invalidateQueries({ queryKey: meQuery.queryKey, exact: true });
  }
}
