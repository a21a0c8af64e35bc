import { api, readData } from "./client";
import { electionKeys } from "./elections";
import { queryClient } from "./query-client";
import type { Election, Schemas } from "./types";

export async function castBallot(id: string, body: Schemas["BallotInput"]): Promise<string> {
  const receipt = await readData(
    api.POST("/elections/{id}/ballot", { params: { path: { id } }, body }),
  );
  return receipt.receiptCode;
}

export function cacheParticipation(electionId: string, receiptCode: string): void {
  queryClient.setQueryData<Election>(
    electionKeys.detail(electionId),
    (election) =>
      election && { ...election, hasVoted: true, votingState: "alreadyVoted", receiptCode },
  );
  // A vote also changes the lists, the turnout, the history and the alert schedule.
  void queryClient.invalidateQueries();
}
