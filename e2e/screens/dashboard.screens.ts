import { defineScreen, type Campus } from "../support";

/** Creates a student who missed one election and then voted in one for each of `titles`. */
async function createHistory(campus: Campus, titles: string[]) {
  const [account] = await campus.createStudents(2);
  await campus.createElection({ status: "closed" });
  for (const [index, title] of titles.entries()) {
    const election = await campus.createElection({ title });
    await campus.castBallot(account, election, [["Amara Okafor"]]);
    await campus.runSql(
      "UPDATE participations SET voted_at = now() - $2 * interval '9 days' WHERE election_id = $1",
      [election.id, titles.length - index - 1],
    );
    await campus.runElectionAction(election, "close");
  }
  return { account, path: "/dashboard" };
}

defineScreen({
  name: "dashboard",
  arrange: (campus) =>
    createHistory(campus, [
      "Debate Society Officers",
      "Biology Department Council",
      "Class of 2028 Representative",
      "Green Fund Referendum",
    ]),
  readyText: "Participation rate",
  dataRoute: "/me/history",
});

defineScreen({
  name: "dashboard-empty",
  arrange: async (campus) => ({ account: await campus.createStudent(), path: "/dashboard" }),
  readyText: "Your voting history will appear here.",
});

defineScreen({
  name: "dashboard-many-items",
  arrange: (campus) =>
    createHistory(campus, [
      ...Array.from({ length: 14 }, (_, index) => `Student Senate By-election ${index + 1}`),
      "Graduate and Professional Student Association Executive Committee Special Election",
    ]),
  readyText: "Show all 15",
});
