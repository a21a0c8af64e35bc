import type { Election, Question, QuestionResult, Results, Schemas } from "@/api/types";

export type Round = Schemas["Round"];

/** A question with its tally. */
export interface Count {
  question: Question;
  result: QuestionResult;
  /** False while results are live, when `result.winners` holds only the current leaders. */
  isFinal: boolean;
}

export function getCandidateName(question: Question, candidateId: string): string {
  return question.candidates.find(({ id }) => id === candidateId)?.name ?? "";
}

export function getCandidateNames(question: Question, candidateIds: readonly string[]): string[] {
  return candidateIds.map((id) => getCandidateName(question, id));
}

export function getRound(result: QuestionResult, roundIndex: number): Round {
  const round = result.rounds[roundIndex];
  if (!round) throw new RangeError(`roundIndex ${roundIndex} is not below ${result.rounds.length}`);
  return round;
}

export function getVotes(round: Round | undefined, candidateId: string): number {
  return round?.votes.find((entry) => entry.candidateId === candidateId)?.count ?? 0;
}

export function isInstantRunoff(question: Question): boolean {
  return question.method === "ranked" && question.seats === 1;
}

/** Returns a count for each question, or none while the tallies are hidden. */
export function listCounts(election: Election, { questions, isFinal }: Results): Count[] {
  return election.questions.flatMap((question) => {
    const result = questions?.find(({ questionId }) => questionId === question.id);
    return result ? [{ question, result, isFinal }] : [];
  });
}
