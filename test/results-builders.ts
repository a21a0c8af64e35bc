import type { Election, Question, QuestionResult, Results, Schemas } from "@/api/types";
import type { Count, Round } from "@/lib/results/count";

import { buildCandidate, buildQuestion } from "./election-builders";

/** A round that refers to candidates by name. */
interface RoundOptions extends Partial<Omit<Round, "votes">> {
  votes: Record<string, number>;
}

interface CountOptions extends Partial<Omit<QuestionResult, "rounds">> {
  rounds: RoundOptions[];
  method?: Question["method"];
  seats?: number;
  isFinal?: boolean;
}

const KINDS_BY_NAME: Record<string, Schemas["CandidateKind"]> = {
  Yes: "yes",
  No: "no",
  "Re-open nominations": "reopenNominations",
};

function getId(name: string) {
  return buildCandidate(name).id;
}

function buildRound(options: RoundOptions): Round {
  const { votes, elected = [], eliminated = [], surplusFrom, exhausted = 0, tieBreak } = options;
  return {
    votes: Object.entries(votes).map(([name, count]) => ({ candidateId: getId(name), count })),
    exhausted,
    elected: elected.map(getId),
    eliminated: eliminated.map(getId),
    surplusFrom: surplusFrom ? getId(surplusFrom) : null,
    tieBreak: tieBreak ?? null,
  };
}

/** A final ranked count by default. The candidates and the ballot count follow from round 1. */
export function buildCount(options: CountOptions): Count {
  const { rounds, method = "ranked", seats = 1, isFinal = true, tied = [], ...overrides } = options;
  const firstVotes = rounds[0].votes;
  const candidates = Object.keys(firstVotes).map((name, order) =>
    buildCandidate(name, { order, kind: KINDS_BY_NAME[name] ?? "person" }),
  );
  const question = buildQuestion(method, [], { seats, candidates });
  const result = {
    questionId: question.id,
    ballotCount: Object.values(firstVotes).reduce((sum, votes) => sum + votes, 0),
    abstainCount: 0,
    winners: rounds.flatMap(({ elected = [] }) => elected.map(getId)),
    tied: tied.map(getId),
    vacantSeatCount: 0,
    quota: null,
    isFirstPreferencesOnly: false,
    outcome: null,
    rounds: rounds.map(buildRound),
    recountCommand: null,
    ...overrides,
  };
  return { question, result, isFinal };
}

export function buildResults(election: Election, overrides: Partial<Results> = {}): Results {
  return {
    electionId: election.id,
    status: election.status,
    turnout: election.turnout!,
    countedBallotCount: 0,
    isFinal: false,
    hiddenReason: overrides.questions ? null : "untilClose",
    questions: null,
    lotSeed: null,
    certification: null,
    ...overrides,
  };
}

export function buildHistory(overrides: Partial<Schemas["History"]> = {}): Schemas["History"] {
  return {
    votedCount: 0,
    missedCount: 0,
    participationRate: 0,
    currentStreak: 0,
    longestStreak: 0,
    averageTurnoutPercent: null,
    items: [],
    ...overrides,
  };
}
