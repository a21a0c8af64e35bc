import { type Account, createIdParams, getData, signIn } from "../support/api";
import type { Inbox } from "../support/inbox";
import {
  ADMIN,
  CO_OFFICER,
  OFFICER,
  type Person,
  REGISTERED_CLASSMATES,
  ROSTER,
  STUDENT,
} from "./people";

export interface Campus {
  apiUrl: string;
  databaseUrl: string;
  inbox: Inbox;
}

export interface Accounts {
  admin: Account;
  officer: Account;
  student: Account;
  classmates: Account[];
}

/** Enough to be quick, and too few for the server to refuse any as overload. */
const CONCURRENT_REQUEST_COUNT = 8;

export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CONCURRENT_REQUEST_COUNT) {
    const batch = items.slice(start, start + CONCURRENT_REQUEST_COUNT);
    results.push(...(await Promise.all(batch.map((item, i) => transform(item, start + i)))));
  }
  return results;
}

function registerStudent(campus: Campus, { email, ...profile }: Person): Promise<Account> {
  return signIn(campus, email, profile);
}

/** Also fills the profile options. It has no names, so a first sign-in still shows Profile setup. */
async function importRoster(campus: Campus, admin: Account): Promise<void> {
  const rows = ROSTER.map(({ email, studentId, classYear, department, residenceHall }) =>
    [email, studentId, classYear, department, residenceHall].join(","),
  );
  const csv = ["Email,Student ID,Class Year,Department,Residence Hall", ...rows].join("\n");
  const body = new FormData();
  body.append("file", new Blob([csv], { type: "text/csv" }), "roster.csv");

  const response = await fetch(`${campus.apiUrl}/admin/roster`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${admin.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${await response.text()}`);
  }
}

async function registerOfficer(campus: Campus, admin: Account, person: Person): Promise<Account> {
  const account = await registerStudent(campus, person);
  await getData(
    admin.api.PUT("/admin/users/{id}/role", {
      ...createIdParams(account.user.id),
      body: { role: "officer" },
    }),
  );
  return account;
}

export async function createAccounts(campus: Campus, admin: Account): Promise<Accounts> {
  await importRoster(campus, admin);
  await getData(admin.api.PUT("/me", { body: ADMIN }));
  await registerOfficer(campus, admin, CO_OFFICER);
  return {
    admin,
    officer: await registerOfficer(campus, admin, OFFICER),
    student: await registerStudent(campus, STUDENT),
    classmates: await mapConcurrently(REGISTERED_CLASSMATES, (person) =>
      registerStudent(campus, person),
    ),
  };
}
