import type { Candidate, Question, Schemas } from "@/api/types";
import { insertItem } from "@/lib/array";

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
  return insertItem(others, toIndex, candidateId);
}

/** Returns the index of the first unanswered question, or the question count if there is none. */
export function findFirstUnansweredIndex(questions: readonly Question[], answers: Answers): number {
  const index = questions.findIndex((question) => !isAnswered(answers[question.id]));
  return index === -1 ? questions.length : index;
}

export function getChosenCandidates(question: Question, choices: readonly string[]): Candidate[] {
  return choices.flatMap(
    (id) => question.candidates.find((candidate) => candidate.id === id) ?? [],
  );
}

/** Whether the candidates fill several screens, so that the page needs search and a summary. */
export function hasManyCandidates(question: Question): boolean {
  return question.candidates.length > 15;
}

function removeAccentsAndCase(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function filterCandidates(
  candidates: readonly Candidate[],
  searchText: string,
): Candidate[] {
  const term = removeAccentsAndCase(searchText.trim());
  return candidates.filter((candidate) => removeAccentsAndCase(candidate.name).includes(term));
}

export function createBallotInput(
  questions: readonly Question[],
  answers: Answers,
): Schemas["BallotInput"] {
  return {
    answers: questions.map(({ id }) => ({ questionId: id, ...(answers[id] ?? NO_ANSWER) })),
  };
}
