import { JUNIORS } from "../people";
import { createPerson, createYesNoQuestion, type ElectionPlan, STANDARD_RULES } from "./plan";

export const UPCOMING_ELECTIONS: ElectionPlan[] = [
  {
    content: {
      title: "Computer Science Student Council",
      type: "department",
      description:
        "The council meets the department chair each month and plans the spring hackathon.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      eligibility: { departments: ["Computer Science"] },
    },
    questions: [
      {
        prompt: "Council Chair",
        method: "ranked",
        candidates: [
          createPerson(
            "Arjun Mehta",
            1,
            "Shorter office-hour queues, with more paid undergraduate tutors.",
          ),
          createPerson(
            "Nia Thompson",
            1,
            "A mentor for every student who arrives without having programmed before.",
          ),
          createPerson("Felix Wagner", 1, "Open the hardware lab on weekends."),
        ],
      },
    ],
    status: "scheduled",
    window: { start: 3, end: 6 },
  },
  {
    content: {
      title: `Class of ${JUNIORS} Gift`,
      type: "initiative",
      description: "Decide what the class leaves to the university when it graduates.",
      rules: STANDARD_RULES,
      resultsVisibility: "live",
      eligibility: { classYears: [JUNIORS] },
      passThreshold: { numerator: 1, denominator: 2 },
    },
    questions: [
      createYesNoQuestion("Should the class gift fund an emergency grant for students?", 50),
    ],
    status: "scheduled",
    window: { start: 9, end: 12 },
  },
  {
    content: {
      title: "Whitman House President",
      type: "residenceHall",
      description: "A special election for the rest of the year. Nominations are still open.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      eligibility: { halls: ["Whitman House"] },
    },
    questions: [
      {
        prompt: "House President",
        method: "single",
        candidates: [createPerson("Olivia Grant", 1, "Bring back Sunday breakfast.")],
      },
    ],
    status: "draft",
    window: { start: 14, end: 16 },
  },
];
