import type { Schemas } from "../../support/api";

export type CandidatePlan = Schemas["CandidateInput"] & {
  /** The candidate's share of first choices, relative to the others in the question. */
  support: number;
};

export type QuestionPlan = Omit<Schemas["QuestionInput"], "candidates"> & {
  candidates: CandidatePlan[];
};

type ElectionContent = Omit<Schemas["ElectionInput"], "startsAt" | "endsAt" | "questions">;

/** An election and what has happened in it. */
export interface ElectionPlan {
  content: ElectionContent;
  questions: QuestionPlan[];
  status: Schemas["ElectionStatus"];
  /** Days from today, negative for the past. */
  window: { start: number; end: number };
  /** The ballots cast, the test student's included. */
  ballotCount?: number;
  hasStudentVoted?: boolean;
  hasCoOfficer?: boolean;
  updates?: string[];
}

export const STANDARD_RULES = `## Voting
- You can vote **once**, and can't change your ballot afterward.
- You may abstain on any question. An abstention counts toward turnout.

## Campaigning
Candidates may not watch you vote or handle your phone. Report a concern to the [Election Commission](mailto:elections@example.edu) within 48 hours of the close.`;

export function createPerson(name: string, support: number, statement: string): CandidatePlan {
  return { name, support, statement };
}

export function createReopenNominations(support: number): CandidatePlan {
  return { name: "Re-open nominations", kind: "reopenNominations", support };
}

export function createYesNoQuestion(prompt: string, yesPercent: number): QuestionPlan {
  return {
    prompt,
    method: "single",
    candidates: [
      { name: "Yes", kind: "yes", support: yesPercent },
      { name: "No", kind: "no", support: 100 - yesPercent },
    ],
  };
}
