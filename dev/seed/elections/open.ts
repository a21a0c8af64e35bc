import { listClubMembers } from "../people";
import {
  createPerson,
  createReopenNominations,
  createYesNoQuestion,
  type ElectionPlan,
  STANDARD_RULES,
} from "./plan";

/** In order of opening, as notifications are listed in order of creation. */
export const OPEN_ELECTIONS: ElectionPlan[] = [
  {
    content: {
      title: "Biology Department Representative",
      type: "department",
      description: "Biology majors choose their voice on the department's curriculum committee.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
      eligibility: { departments: ["Biology"] },
    },
    questions: [
      {
        prompt: "Department Representative",
        method: "single",
        candidates: [
          createPerson(
            "Hannah Lindqvist",
            5,
            "Lab sections shouldn't clash with required lectures. I'll get the timetable fixed.",
          ),
          createPerson(
            "Kwame Asante",
            4,
            "Every biology major who wants a summer research place should be able to find one.",
          ),
        ],
      },
    ],
    status: "open",
    window: { start: -4, end: 5 },
    ballotCount: 9,
  },
  {
    content: {
      title: "Maple Hall Council",
      type: "residenceHall",
      description: "The council runs hall events and decides how the common-room budget is spent.",
      rules: STANDARD_RULES,
      resultsVisibility: "live",
      eligibility: { halls: ["Maple Hall"] },
    },
    questions: [
      {
        prompt: "Council members",
        method: "multiple",
        maxSelections: 2,
        seats: 2,
        candidates: [
          createPerson(
            "Tomás Herrera",
            8,
            "Working dryers, a stocked kitchen and a monthly hall dinner.",
          ),
          createPerson(
            "Leah Goldberg",
            6,
            "I'll turn the basement storage room into a quiet study space.",
          ),
          createPerson("Yusuf Demir", 4, "More events that don't cost anything to join."),
          createPerson("Chloe Martin", 2, "Covered bike parking before next winter."),
        ],
      },
    ],
    status: "open",
    window: { start: -3, end: 3 },
    ballotCount: 31,
    hasStudentVoted: true,
  },
  {
    content: {
      title: "Robotics Club Officers",
      type: "clubLeadership",
      description: "Members elect the captain who leads next season's competition team.",
      rules: `${STANDARD_RULES}\n\n## Unopposed posts\nChoose **Re-open nominations** if you would rather leave the post vacant and hold a new election.`,
      resultsVisibility: "afterClose",
      eligibility: { memberEmails: listClubMembers(0, 24) },
    },
    questions: [
      {
        prompt: "Team Captain",
        method: "single",
        candidates: [
          createPerson(
            "Wei Zhang",
            9,
            "I led the drivetrain team to regionals. Next year I want every first-year member to build something that competes.",
          ),
          createReopenNominations(1),
        ],
      },
    ],
    status: "open",
    window: { start: -3, end: 4 },
    ballotCount: 11,
  },
  {
    content: {
      title: "24-Hour Library Initiative",
      type: "initiative",
      description:
        "Keep the main library open all night from Sunday to Thursday, paid for by a $6 rise in the semester activity fee.",
      rules: `${STANDARD_RULES}\n\n## Passing\nA change to the activity fee needs two thirds of the Yes and No votes, and a turnout of 25%.`,
      resultsVisibility: "live",
      passThreshold: { numerator: 2, denominator: 3 },
      minimumTurnoutPercent: 25,
    },
    questions: [
      createYesNoQuestion("Should the main library stay open 24 hours on weeknights?", 71),
    ],
    status: "open",
    window: { start: -2, end: 1 },
    ballotCount: 74,
    updates: [
      "The library has confirmed that the overnight shuttle would stop at its north entrance.",
    ],
  },
  {
    content: {
      title: "Student Government General Election",
      type: "studentGovernment",
      description:
        "Choose next year's president, treasurer and at-large senators. Student Government allocates the activity fee and speaks for students to the Board of Trustees.",
      rules: STANDARD_RULES,
      resultsVisibility: "afterClose",
    },
    questions: [
      {
        prompt: "Student Body President",
        method: "ranked",
        candidates: [
          createPerson(
            "Amara Nwosu",
            34,
            "As a senator I won same-week counseling appointments. As president I'll push for a cap on dining plan prices, free transit passes and a student seat on the budget committee.",
          ),
          createPerson(
            "Daniel Kim",
            30,
            "Clubs wait six weeks to be reimbursed. I'll make it six days, and publish every dollar that Student Government spends.",
          ),
          createPerson(
            "Sofía Álvarez",
            22,
            "I commute and work two jobs, like a third of this campus. I'm running for evening office hours, cheaper parking and recorded lectures.",
          ),
          createPerson(
            "Theo Bennett",
            14,
            "Compost in every hall, solar panels on the gym, and a repair shop that students run.",
          ),
        ],
      },
      {
        prompt: "Treasurer",
        method: "single",
        candidates: [
          createPerson(
            "Priya Raman",
            55,
            "Two years on the finance committee taught me where the money gets stuck. One form, one deadline, one answer.",
          ),
          createPerson(
            "Marcus Webb",
            45,
            "Small and new clubs deserve a fair share. I'll reserve a tenth of the budget for them.",
          ),
        ],
      },
      {
        prompt: "At-Large Senators",
        method: "multiple",
        maxSelections: 2,
        seats: 2,
        candidates: [
          createPerson(
            "Fatima Al-Sayed",
            28,
            "Halal, kosher and vegan meals in every dining hall, every day.",
          ),
          createPerson("Noah Feldman", 24, "Free course materials for all first-year classes."),
          createPerson(
            "Linh Tran",
            20,
            "International students need housing over the breaks. I'll make it a guarantee.",
          ),
          createPerson(
            "Isaiah Brooks",
            16,
            "Better lighting on the lake path, and a shuttle that runs until 3 a.m.",
          ),
          createPerson(
            "Zoë O'Connor",
            12,
            "Every classroom and every event should be accessible without having to ask.",
          ),
        ],
      },
    ],
    status: "open",
    window: { start: -1, end: 2 },
    ballotCount: 62,
    hasCoOfficer: true,
    updates: [
      "Missed the presidential debate? The Union is showing the recording on the hour, all day.",
      "More than a third of campus has voted. The help desk in the Union lobby can answer any question about your ballot.",
    ],
  },
];
