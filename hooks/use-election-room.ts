import { useEffect } from "react";

import { getElectionRoom, liveClient } from "@/api/live";

/** While mounted, the election's turnout, results, updates and status reach the query cache. */
export function useElectionRoom(electionId: string): void {
  useEffect(() => liveClient.joinRoom(getElectionRoom(electionId)), [electionId]);
}
