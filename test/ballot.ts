import { fireEventAsync, screen } from "@testing-library/react-native";

import type { Question } from "@/api/types";

import { buildElection } from "./election-builders";
import { getRequests, mockApi } from "./mock-api";
import { renderApp } from "./render";

export const BALLOT_ROUTE = "POST /elections/{id}/ballot";
export const RECEIPT_CODE = "7KQ4M9XD";

/** Makes the mock server report that the user's ballot is stored. */
export function mockStoredBallot(election = buildElection()) {
  const participation = { hasVoted: true, votingState: "alreadyVoted", receiptCode: RECEIPT_CODE };
  mockApi({ "GET /elections/{id}": { ...election, ...participation } });
}

export async function openBallot(questions?: Question[]) {
  const election = buildElection(questions && { questions });
  mockApi({
    "GET /elections/{id}": election,
    [BALLOT_ROUTE]: () => {
      mockStoredBallot(election);
      return { receiptCode: RECEIPT_CODE };
    },
  });
  renderApp(`/elections/${election.id}/ballot`);
  await screen.findByText(/^Question 1 of/);
}

export async function pressControl(name: string, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function getSubmittedAnswers() {
  return getRequests(BALLOT_ROUTE).at(-1).body.answers;
}
