import { ADMIN_EMAIL, ALLOWED_DOMAINS } from "../support/settings";
import { pickItem } from "./random";

export interface Person {
  email: string;
  displayName: string;
  studentId: string;
  classYear: number;
  department: string;
  residenceHall: string;
}

const CURRENT_YEAR = new Date().getFullYear();

const FIRST_YEARS = CURRENT_YEAR + 3;
export const JUNIORS = CURRENT_YEAR + 1;
const CLASS_YEARS = [CURRENT_YEAR, JUNIORS, CURRENT_YEAR + 2, FIRST_YEARS];
const HALLS = ["Maple Hall", "Lakeside Commons", "Whitman House"];

const LARGE_DEPARTMENTS = ["Biology", "Computer Science", "Economics", "History", "Nursing"];
/** Each has fewer than ten students, so that turnout combines them. */
const SMALL_DEPARTMENTS = ["Classics", "Music"];

export const STUDENT: Person = {
  email: "student@example.edu",
  displayName: "Maya Chen",
  studentId: "00418273",
  classYear: JUNIORS,
  department: "Computer Science",
  residenceHall: "Maple Hall",
};

export const OFFICER: Person = {
  email: "officer@example.edu",
  displayName: "Jordan Okafor",
  studentId: "00392716",
  classYear: CURRENT_YEAR,
  department: "History",
  residenceHall: "Whitman House",
};

export const CO_OFFICER: Person = {
  email: "co-officer@example.edu",
  displayName: "Elena Petrova",
  studentId: "00405531",
  classYear: JUNIORS,
  department: "Economics",
  residenceHall: "Lakeside Commons",
};

export const ADMIN: Person = {
  email: ADMIN_EMAIL,
  displayName: "Sam Whitaker",
  studentId: "00377104",
  classYear: CURRENT_YEAR,
  department: "Economics",
  residenceHall: "Lakeside Commons",
};

/** On the roster but without an account, for trying the first sign-in. */
export const NEW_STUDENT: Person = {
  email: "new-student@example.edu",
  displayName: "Alex Rivera",
  studentId: "00451920",
  classYear: FIRST_YEARS,
  department: "Biology",
  residenceHall: "Maple Hall",
};

const FIRST_NAMES =
  "Aisha Ben Camila Dev Emma Femi Grace Hugo Imani Jonas Keiko Liam Mina Noor Owen".split(" ");
const LAST_NAMES = "Adams Baptiste Cohen Diaz Eriksen Farah Gupta Huang Ito Jensen Kowalski".split(
  " ",
);

function createClassmate(index: number): Person {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  const departments = index % 12 === 0 ? SMALL_DEPARTMENTS : LARGE_DEPARTMENTS;
  return {
    email: `${firstName}.${lastName}@${pickItem(ALLOWED_DOMAINS, "domain", index)}`.toLowerCase(),
    displayName: `${firstName} ${lastName}`,
    studentId: `00${500_000 + index * 37}`,
    classYear: pickItem(CLASS_YEARS, "classYear", index),
    department: pickItem(departments, "department", index),
    residenceHall: pickItem(HALLS, "hall", index),
  };
}

const CLASSMATE_COUNT = 160;
const REGISTERED_CLASSMATE_COUNT = 110;

const CLASSMATES = Array.from({ length: CLASSMATE_COUNT }, (_, index) => createClassmate(index));

/** The students who sign in and vote. The others count toward turnout through the roster. */
export const REGISTERED_CLASSMATES = CLASSMATES.slice(0, REGISTERED_CLASSMATE_COUNT);

export const ROSTER = [STUDENT, OFFICER, CO_OFFICER, ADMIN, NEW_STUDENT, ...CLASSMATES];

export function listClubMembers(startIndex: number, memberCount: number): string[] {
  const members = [STUDENT, ...CLASSMATES.slice(startIndex, startIndex + memberCount - 1)];
  return members.map((member) => member.email);
}
