import type { Campus, ElectionOptions } from "./campus";

/** One entry a voter: the candidate names for each question, as `buildAnswers` takes them. */
type Ballots = string[][][];

type Options = ElectionOptions & {
  ballots: Ballots;
  /** The default is "closed". */
  status?: "open" | "closed" | "certified";
  /** The default is 1, so that a student who has not voted can open the app. */
  nonVoterCount?: number;
};

/** Returns `count` ballots of a one-question election. Without `choiceNames`, they abstain. */
export function repeatBallot(count: number, ...choiceNames: string[]): Ballots {
  return Array.from({ length: count }, () => [choiceNames]);
}

/** Creates a student for each ballot, opens the election, casts them and moves it to `status`. */
export async function createCountedElection(campus: Campus, options: Options) {
  const { ballots, status = "closed", nonVoterCount = 1, ...input } = options;
  const students = await campus.createStudents(ballots.length + nonVoterCount);
  const election = await campus.createElection(input);
  await Promise.all(
    ballots.map((ballot, index) => campus.castBallot(students[index], election, ballot)),
  );
  if (status !== "open") await campus.runElectionAction(election, "close", input.officer);
  if (status === "certified") await campus.runElectionAction(election, "certify", input.officer);
  return { election, account: students.at(-1)!, path: `/elections/${election.id}/results` };
}
