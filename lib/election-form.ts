import type { Election, Schemas } from "@/api/types";
import { messages } from "@/lib/i18n";
import { parseMemberList } from "@/lib/member-list";
import { getInstant, getWallClock } from "@/lib/time";

/** Takes the position of the id in the editor's route until the first save. */
export const NEW_ELECTION_ID = "new";

export interface CandidateValues {
  /** Identifies the candidate while the list is reordered. It is not sent. */
  key: string;
  kind: Schemas["CandidateKind"];
  name: string;
  statement: string;
  photoId: string | null;
  photoUrl: string | null;
}

export interface QuestionValues {
  key: string;
  prompt: string;
  method: Schemas["Method"];
  maxSelections: number;
  seats: number;
  candidates: CandidateValues[];
}

export interface EligibilityValues {
  classYears: string[];
  departments: string[];
  halls: string[];
  /** The list as it was pasted. */
  memberEmails: string;
}

/** Field paths equal those of `ElectionInput`, so the server's field errors apply as they come. */
export interface ElectionValues {
  /** The version that the edits started from. */
  version: number | null;
  title: string;
  type: Schemas["ElectionType"];
  description: string;
  rules: string;
  startsAt: string;
  endsAt: string;
  resultsVisibility: Schemas["ResultsVisibility"];
  eligibility: EligibilityValues;
  /** A fraction such as "2/3", or empty. */
  passThreshold: string;
  minimumTurnoutPercent: string;
  questions: QuestionValues[];
}

let keyCount = 0;

/** The time keeps a key apart from those that an earlier launch stored. */
function createKey(): string {
  return `${Date.now()}-${++keyCount}`;
}

export function createCandidateValues(kind: Schemas["CandidateKind"]): CandidateValues {
  const name = kind === "person" ? "" : messages.editor.optionNames[kind];
  return { key: createKey(), kind, name, statement: "", photoId: null, photoUrl: null };
}

export function createYesNoCandidates(): CandidateValues[] {
  return [createCandidateValues("yes"), createCandidateValues("no")];
}

export function createQuestionValues(type: Schemas["ElectionType"]): QuestionValues {
  return {
    key: createKey(),
    prompt: "",
    method: "single",
    maxSelections: 2,
    seats: 1,
    candidates: type === "initiative" ? createYesNoCandidates() : [],
  };
}

/** A new election runs from 09:00 tomorrow to 17:00 two days later, in `timeZone`. */
export function createElectionValues(now: number, timeZone: string): ElectionValues {
  const tomorrow = getWallClock(now, timeZone).startOf("day").add(1, "day");
  return {
    version: null,
    title: "",
    type: "studentGovernment",
    description: "",
    rules: "",
    startsAt: getInstant(tomorrow.hour(9), timeZone).toISOString(),
    endsAt: getInstant(tomorrow.add(2, "day").hour(17), timeZone).toISOString(),
    resultsVisibility: "afterClose",
    eligibility: { classYears: [], departments: [], halls: [], memberEmails: "" },
    passThreshold: "",
    minimumTurnoutPercent: "",
    questions: [],
  };
}

export function toElectionValues(election: Election, memberEmails: string[]): ElectionValues {
  const { eligibility, passThreshold } = election;
  return {
    version: election.version,
    title: election.title,
    type: election.type,
    description: election.description,
    rules: election.rules,
    startsAt: election.startsAt,
    endsAt: election.endsAt,
    resultsVisibility: election.resultsVisibility,
    eligibility: {
      classYears: eligibility.classYears.map(String),
      departments: eligibility.departments,
      halls: eligibility.halls,
      memberEmails: memberEmails.join("\n"),
    },
    passThreshold: passThreshold ? `${passThreshold.numerator}/${passThreshold.denominator}` : "",
    minimumTurnoutPercent: election.minimumTurnoutPercent?.toString() ?? "",
    questions: election.questions.map((question) => ({
      key: question.id,
      prompt: question.prompt,
      method: question.method,
      maxSelections: question.method === "multiple" ? question.maxSelections : 2,
      seats: question.seats,
      candidates: [...question.candidates]
        .sort((left, right) => left.order - right.order)
        .map(({ id, kind, name, statement, photoId, photoUrl }) => ({
          key: id,
          kind,
          name,
          statement,
          photoId,
          photoUrl,
        })),
    })),
  };
}

export function toEligibilityInput(values: EligibilityValues): Schemas["EligibilityInput"] {
  return {
    classYears: values.classYears.map(Number),
    departments: values.departments,
    halls: values.halls,
    memberEmails: parseMemberList(values.memberEmails).emails,
  };
}

export function toElectionInput(values: ElectionValues): Schemas["ElectionInput"] {
  const isInitiative = values.type === "initiative";
  const [numerator, denominator] = values.passThreshold.split("/").map(Number);
  return {
    ...values,
    eligibility: toEligibilityInput(values.eligibility),
    passThreshold: isInitiative && numerator && denominator ? { numerator, denominator } : null,
    minimumTurnoutPercent: (isInitiative && Number(values.minimumTurnoutPercent)) || null,
    questions: values.questions.map(({ prompt, method, maxSelections, seats, candidates }) => ({
      prompt,
      method,
      maxSelections: method === "multiple" ? maxSelections : null,
      seats,
      candidates: candidates.map(({ kind, name, statement, photoId }) => ({
        kind,
        name,
        statement,
        photoId,
      })),
    })),
  };
}

/** Such a question has no options to edit and no method to choose. */
export function isYesNoQuestion({ method, seats, candidates }: QuestionValues): boolean {
  const kinds = candidates.map(({ kind }) => kind).sort();
  return method === "single" && seats === 1 && kinds.join() === "no,yes";
}

export function isBlankCandidate({ name, statement, photoId }: CandidateValues): boolean {
  return name === "" && statement === "" && photoId === null;
}

export function isBlankQuestion({ prompt, candidates }: QuestionValues): boolean {
  return prompt === "" && candidates.length === 0;
}

/** Returns the index for a new candidate: the end, but before "Re-open nominations". */
export function getInsertionIndex(candidates: readonly CandidateValues[]): number {
  return candidates.filter(({ kind }) => kind !== "reopenNominations").length;
}
