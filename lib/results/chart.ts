import type { Candidate, Schemas } from "@/api/types";

import { getRound, getVotes, isInstantRunoff, type Count, type Round } from "./count";

export type Standing =
  "winner" | "elected" | "mostVotes" | "leading" | "tied" | "vacant" | "eliminated" | "lowest";

export interface ChartRow {
  candidate: Candidate;
  votes: number;
  /** The part of `votes` that arrived in this round. */
  gainedVotes: number;
  /** Null under STV, where only the quota matters. */
  percent: number | null;
  standing: Standing | null;
  /** The number, from 1, of the earlier round that eliminated the candidate. */
  outRoundNumber: number | null;
}

export interface Chart {
  rows: ChartRow[];
  /** The votes that fill a bar. */
  scaleVotes: number;
  /** The votes at the line that decides: a majority, the quota or the pass threshold. */
  targetVotes: number | null;
}

/** Keeps the quota line in one position, except in a round with a larger surplus than this. */
const QUOTA_SCALE_FACTOR = 1.5;

function getWinnerStanding(
  { question, result, isFinal }: Count,
  candidate: Candidate,
): Standing | null {
  if (!isFinal) return "leading";
  // A Yes with the most votes can still fail, so the outcome replaces the winner.
  if (result.outcome) return null;
  if (candidate.kind === "reopenNominations") return "vacant";
  if (candidate.kind !== "person") return "mostVotes";
  return question.seats === 1 ? "winner" : "elected";
}

function getStanding(count: Count, roundIndex: number, candidate: Candidate): Standing | null {
  const { rounds, tied } = count.result;
  if (rounds.slice(0, roundIndex + 1).some(({ elected }) => elected.includes(candidate.id))) {
    return getWinnerStanding(count, candidate);
  }
  if (getRound(count.result, roundIndex).eliminated.includes(candidate.id)) {
    return count.isFinal ? "eliminated" : "lowest";
  }
  return roundIndex === rounds.length - 1 && tied.includes(candidate.id) ? "tied" : null;
}

/** Sorts by how the count ended, so that rows keep their positions from round to round. */
function sortCandidates({ question, result }: Count): Candidate[] {
  const { rounds } = result;
  return question.candidates
    .map((candidate) => {
      const electedIndex = rounds.findIndex(({ elected }) => elected.includes(candidate.id));
      const outIndex = rounds.findIndex(({ eliminated }) => eliminated.includes(candidate.id));
      return {
        candidate,
        electedIndex: electedIndex < 0 ? rounds.length : electedIndex,
        outIndex: outIndex < 0 ? rounds.length : outIndex,
        // Both are -1, the last round, for a candidate who was neither elected nor eliminated.
        votes: getVotes(rounds.at(Math.max(electedIndex, outIndex)), candidate.id),
      };
    })
    .sort(
      (first, second) =>
        first.electedIndex - second.electedIndex ||
        second.outIndex - first.outIndex ||
        second.votes - first.votes,
    )
    .map(({ candidate }) => candidate);
}

function getScale(
  { question, result }: Count,
  round: Round,
  activeVotes: number,
  passThreshold: Schemas["PassThreshold"] | null,
): Omit<Chart, "rows"> {
  if (result.ballotCount === 0) return { scaleVotes: activeVotes, targetVotes: null };
  if (result.quota !== null) {
    const maxVotes = Math.max(...round.votes.map(({ count }) => count));
    const scaleVotes = Math.max(maxVotes, result.quota * QUOTA_SCALE_FACTOR);
    return { scaleVotes, targetVotes: result.quota };
  }
  if (isInstantRunoff(question)) return { scaleVotes: activeVotes, targetVotes: activeVotes / 2 };

  const hasThreshold = passThreshold && question.candidates.some(({ kind }) => kind === "yes");
  const targetVotes = hasThreshold
    ? (activeVotes * passThreshold.numerator) / passThreshold.denominator
    : null;
  return { scaleVotes: activeVotes, targetVotes };
}

export function buildChart(
  count: Count,
  roundIndex: number,
  passThreshold: Schemas["PassThreshold"] | null = null,
): Chart {
  const { rounds, ballotCount, quota } = count.result;
  const round = getRound(count.result, roundIndex);
  const earlierRounds = rounds.slice(0, roundIndex);
  const previous = earlierRounds.at(-1) ?? round;
  const activeVotes = Math.max(ballotCount - round.exhausted, 1);

  const rows = sortCandidates(count).map((candidate) => {
    const votes = getVotes(round, candidate.id);
    const outIndex = earlierRounds.findIndex(({ eliminated }) => eliminated.includes(candidate.id));
    return {
      candidate,
      votes,
      gainedVotes: Math.max(votes - getVotes(previous, candidate.id), 0),
      percent: quota === null ? (100 * votes) / activeVotes : null,
      standing: getStanding(count, roundIndex, candidate),
      outRoundNumber: outIndex < 0 ? null : outIndex + 1,
    };
  });
  return { rows, ...getScale(count, round, activeVotes, passThreshold) };
}
