import { JUNIORS, listClubMembers } from "../people";
import {
  createPerson,
  createReopenNominations,
  createYesNoQuestion,
  type ElectionPlan,
  STANDARD_RULES,
} from "./plan";

/** Backdating by whole weeks keeps the weekday that the opening notification names correct. */
function createPastWindow(weeksAgo: number): ElectionPlan["window"] {
  return { start: -7 * weeksAgo, end: -7 * weeksAgo + 2 };
}

/** Oldest first, as notifications are listed in order of creation. */
export const PAST_ELECTIONS: ElectionPlan[] = [
  {
    content: {
      title: "Reusable Cup Deposit",
      type: "initiative",
      description: "Replace disposable cups in campus cafés with reusable ones, for a $1 deposit.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      passThreshold: { numerator: 1, denominator: 2 },
      minimumTurnoutPercent: 25,
    },
    questions: [createYesNoQuestion("Should campus cafés switch to reusable cups?", 80)],
    status: "certified",
    window: createPastWindow(13),
    ballotCount: 29,
  },
  {
    content: {
      title: "Student Senate",
      type: "studentGovernment",
      description: "Three Senate seats, filled by the single transferable vote.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
    },
    questions: [
      {
        prompt: "Senators",
        method: "ranked",
        seats: 3,
        candidates: [
          createPerson("Amara Nwosu", 36, "Nobody should wait a month to see a counselor."),
          createPerson(
            "Gabriel Costa",
            18,
            "Publish course evaluations before registration opens.",
          ),
          createPerson("Mei Tanaka", 15, "A food pantry that is open every day."),
          createPerson("Samir Haddad", 13, "Prayer and reflection rooms on both sides of campus."),
          createPerson("Ruth Abebe", 11, "Raise the campus minimum wage for student workers."),
          createPerson("Connor Walsh", 7, "Keep the gym open until midnight."),
        ],
      },
    ],
    status: "certified",
    window: createPastWindow(9),
    ballotCount: 96,
    hasStudentVoted: true,
    hasCoOfficer: true,
  },
  {
    content: {
      title: "Constitutional Amendments",
      type: "initiative",
      description: "Two changes to the Student Government constitution. Each needs two thirds.",
      rules: STANDARD_RULES,
      resultsVisibility: "live",
      passThreshold: { numerator: 2, denominator: 3 },
      minimumTurnoutPercent: 25,
    },
    questions: [
      createYesNoQuestion("Should transfer students have a Senate seat of their own?", 78),
      createYesNoQuestion("Should the president serve a two-year term?", 58),
    ],
    status: "certified",
    window: createPastWindow(6),
    ballotCount: 68,
    hasStudentVoted: true,
  },
  {
    content: {
      title: "Debate Society Officers",
      type: "clubLeadership",
      description: "Members elect the society's president and tournament director.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      eligibility: { memberEmails: listClubMembers(40, 22) },
    },
    questions: [
      {
        prompt: "President",
        method: "single",
        candidates: [
          createPerson(
            "Eleanor Price",
            6,
            "Weekly coaching for novices, and travel that the society pays for.",
          ),
          createPerson(
            "Rohan Kapoor",
            3,
            "Host our first intercollegiate tournament in ten years.",
          ),
        ],
      },
      {
        prompt: "Tournament Director",
        method: "single",
        candidates: [
          createPerson("Blake Sutton", 3, "Fewer tournaments, with smaller teams."),
          createReopenNominations(5),
        ],
      },
    ],
    status: "certified",
    window: createPastWindow(3),
    ballotCount: 18,
    hasStudentVoted: true,
  },
  {
    content: {
      title: "Student Trustee",
      type: "studentGovernment",
      description: "One student serves a year as a voting member of the Board of Trustees.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
    },
    questions: [
      {
        prompt: "Student Trustee",
        method: "ranked",
        candidates: [
          createPerson(
            "Naomi Fischer",
            30,
            "I'll vote against any tuition rise that isn't matched by financial aid.",
          ),
          createPerson("Andre Williams", 27, "Build housing before admitting a larger class."),
          createPerson(
            "Ji-woo Park",
            20,
            "Board meetings should be open to students, with minutes online.",
          ),
          createPerson(
            "Lucía Romero",
            15,
            "Invest the endowment in line with the university's climate pledge.",
          ),
          createPerson("Elliot Shaw", 8, "Fix the buildings we have before starting new ones."),
        ],
      },
    ],
    status: "certified",
    window: createPastWindow(2),
    ballotCount: 103,
    hasStudentVoted: true,
    updates: [
      "All five candidates' answers from the open forum are posted outside the Senate office.",
    ],
  },
  {
    content: {
      title: `Class of ${JUNIORS} Representative`,
      type: "classRep",
      description: "The representative sits on the Academic Council and plans class events.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      eligibility: { classYears: [JUNIORS] },
    },
    questions: [
      {
        prompt: "Class Representative",
        method: "single",
        candidates: [
          createPerson(
            "Jasmine Carter",
            9,
            "An internship fair for our class, before applications close.",
          ),
          createPerson("Mateo Rossi", 9, "No more than two finals on one day."),
          createPerson("Anika Sharma", 4, "A class trip that everyone can afford."),
        ],
      },
    ],
    status: "closed",
    window: createPastWindow(1),
    ballotCount: 22,
    hasStudentVoted: true,
  },
];
