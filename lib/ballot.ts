export interface DraftAnswer {
  /** Candidate ids, in order of preference for a ranked question. */
  choices: string[];
  abstain: boolean;
}

/** Answers by question id. A question that has no entry is unanswered. */
export type Answers = Readonly<Record<string, DraftAnswer>>;

export const NO_ANSWER: DraftAnswer = { choices: [], abstain: false };
export const ABSTENTION: DraftAnswer = { choices: [], abstain: true };

export function isAnswered(answer: DraftAnswer | undefined): boolean {
  return answer !== undefined && (answer.abstain || answer.choices.length > 0);
}

/** Choosing a candidate withdraws an abstention. */
export function createAnswer(choices: string[]): DraftAnswer {
  return { choices, abstain: false };
}

/** Removes `candidateId` if it is chosen, and otherwise appends it. */
export function toggleChoice(choices: readonly string[], candidateId: string): string[] {
  return choices.includes(candidateId)
    ? choices.filter((choice) => choice !== candidateId)
    : [...choices, candidateId];
}

export function moveChoice(
  choices: readonly string[],
  candidateId: string,
  toIndex: number,
): string[] {
  const others = choices.filter((choice) => choice !== candidateId);
  return [...others.slice(0, toIndex), candidateId, ...others.slice(toIndex)];
}
