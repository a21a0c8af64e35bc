import type { Schemas } from "@/dev/support/api";

export const HOUR_MS = 3_600_000;

export const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh 李明 🎓";

export const PROFILE_OPTIONS = {
  classYear: ["2027", "2028", "2029"],
  department: ["Biology", "History"],
  residenceHall: ["Alder Hall", "Birch Hall"],
};

export function getTimeFromNow(offsetMs: number) {
  return new Date(Date.now() + offsetMs);
}

export function buildQuestion(
  method: Schemas["Method"],
  candidateNames: string[],
  overrides: Partial<Schemas["QuestionInput"]> = {},
): Schemas["QuestionInput"] {
  return {
    prompt: "President",
    method,
    maxSelections: method === "multiple" ? 2 : 1,
    seats: 1,
    candidates: candidateNames.map((name) => ({ name, statement: `Statement by ${name}.` })),
    ...overrides,
  };
}

export function buildYesNoQuestion(prompt = "Raise the activity fee by $5?") {
  return buildQuestion("single", [], {
    prompt,
    candidates: [
      { name: "Yes", kind: "yes" },
      { name: "No", kind: "no" },
    ],
  });
}

export function buildElection(
  overrides: Partial<Schemas["ElectionInput"]> = {},
): Schemas["ElectionInput"] {
  return {
    title: "Student Government 2027",
    type: "studentGovernment",
    description: "Choose who represents you next year.",
    rules: "Every enrolled student has **one** ballot.",
    startsAt: getTimeFromNow(24 * HOUR_MS).toISOString(),
    endsAt: getTimeFromNow(72 * HOUR_MS).toISOString(),
    resultsVisibility: "afterClose",
    eligibility: { classYears: [], departments: [], halls: [] },
    questions: [buildQuestion("single", ["Amara Okafor", "Daniel Reyes"])],
    ...overrides,
  };
}

/** `choiceNames` holds the candidate names for each question. An empty list abstains. */
export function buildAnswers(election: Schemas["Election"], choiceNames: string[][]) {
  return election.questions.map((question, index) => {
    const choices = choiceNames[index].map((name) => {
      const candidate = question.candidates.find((entry) => entry.name === name);
      if (!candidate) {
        throw new Error(`Question ${index} has no candidate named "${name}".`);
      }
      return candidate.id;
    });
    return { questionId: question.id, choices, abstain: choices.length === 0 };
  });
}
