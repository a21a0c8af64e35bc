import { type Account, getData } from "../support/api";
import { type Accounts, type Campus, createAccounts } from "./accounts";
import { OPEN_ELECTIONS } from "./elections/open";
import { PAST_ELECTIONS } from "./elections/past";
import { UPCOMING_ELECTIONS } from "./elections/upcoming";
import { ADMIN, NEW_STUDENT, OFFICER, STUDENT } from "./people";
import { runElection } from "./run-election";

export const TEST_LOGINS = {
  Student: STUDENT.email,
  "New student": `${NEW_STUDENT.email} (shows first-time setup)`,
  Officer: OFFICER.email,
  Administrator: ADMIN.email,
};

/** Fills a campus that has only its allowed domains and `admin`, through the API. */
export async function seedCampus(campus: Campus, admin: Account): Promise<Accounts> {
  const accounts = await createAccounts(campus, admin);
  for (const plan of PAST_ELECTIONS) {
    await runElection(campus, accounts, plan);
  }
  for (const { api } of [accounts.student, accounts.officer, admin]) {
    await getData(api.POST("/notifications/read-all"));
  }
  for (const plan of [...OPEN_ELECTIONS, ...UPCOMING_ELECTIONS]) {
    await runElection(campus, accounts, plan);
  }
  return accounts;
}
