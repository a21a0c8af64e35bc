import type { Candidate, Election, Question, Schemas } from "@/api/types";
import { DAY_MS } from "@/lib/time";
import type { BallotDraft } from "@/store/ballot-drafts";

import { buildUser } from "./builders";

export function buildCandidate(name: string, overrides: Partial<Candidate> = {}): Candidate {
  return {
    id: `id-${name}`,
    name,
    statement: `Statement by ${name}.`,
    kind: "person",
    photoId: null,
    photoUrl: null,
    order: 0,
    ...overrides,
  };
}

export function buildQuestion(
  method: Question["method"],
  candidateNames: string[],
  overrides: Partial<Question> = {},
): Question {
  return {
    id: `question-${method}`,
    order: 0,
    prompt: "President",
    method,
    maxSelections: method === "multiple" ? 2 : 1,
    seats: 1,
    candidates: candidateNames.map((name, order) => buildCandidate(name, { order })),
    ...overrides,
  };
}

/** An open election in which the user can vote. */
export function buildElection(overrides: Partial<Election> = {}): Election {
  const questions = overrides.questions ?? [buildQuestion("single", ["Amara", "Daniel"])];
  return {
    id: "election-1",
    title: "Student Government 2027",
    type: "studentGovernment",
    status: "open",
    startsAt: new Date(Date.now() - DAY_MS).toISOString(),
    endsAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    resultsVisibility: "afterClose",
    questionCount: questions.length,
    isEligible: true,
    hasVoted: false,
    votingState: "canVote",
    turnout: { ballotCount: 2, eligibleCount: 8, lateRegistrationCount: 0, percent: 25 },
    description: "Choose who represents you next year.",
    rules: "Every student has **one** ballot.",
    eligibility: { classYears: [], departments: [], halls: [], hasMemberList: false },
    eligibleCount: 8,
    passThreshold: null,
    minimumTurnoutPercent: null,
    questions,
    updates: [],
    receiptCode: null,
    canManage: false,
    version: 1,
    createdBy: "officer-1",
    updatedAt: "2026-09-01T12:00:00Z",
    ...overrides,
  };
}

/** The default user's choice of Amara in the default question. */
export function buildDraft(election: Election): BallotDraft {
  return {
    userId: buildUser().id,
    electionId: election.id,
    endsAt: election.endsAt,
    answers: { "question-single": { choices: ["id-Amara"], abstain: false } },
    hasUnansweredSubmission: false,
  };
}

export function buildElectionPage(
  items: Election[],
  nextCursor: string | null = null,
): Schemas["ElectionPage"] {
  const awaitingVote = items.filter((election) => election.votingState === "canVote").length;
  return {
    items,
    nextCursor,
    counts: { open: items.length, upcoming: 0, closed: 0, awaitingVote },
  };
}
