import type { Candidate, Election, ElectionSummary, Question } from "@/api/types";
import { formatList } from "@/lib/format";
import { messages } from "@/lib/i18n";
import { DAY_MS, formatDate, formatDateTime, formatDuration } from "@/lib/time";

interface Clock {
  now: number;
  timeZone: string;
}

export function isClosed({ status }: Pick<ElectionSummary, "status">): boolean {
  return status === "closed" || status === "certified";
}

export function isClosingSoon(election: ElectionSummary, now: number): boolean {
  return election.status === "open" && Date.parse(election.endsAt) - now < DAY_MS;
}

/** "Opens Mon 9:00 AM", "Closes in 5 hours" or "Closed Feb 5". */
export function describeSchedule(election: ElectionSummary, { now, timeZone }: Clock): string {
  const text = messages.election;
  if (election.status === "draft") return text.notPublished;
  if (election.status === "scheduled")
    return text.opensAt(formatDateTime(election.startsAt, timeZone, now));
  if (isClosed(election)) return text.closedOn(formatDate(election.endsAt, timeZone, now));
  return isClosingSoon(election, now)
    ? text.closesIn(formatDuration(Date.parse(election.endsAt) - now))
    : text.closesAt(formatDateTime(election.endsAt, timeZone, now));
}

/** Words the server's `votingState`: why the user cannot vote, or until when they can. */
export function describeVotingState(election: ElectionSummary, clock: Clock): string {
  if (election.votingState === "alreadyVoted") return messages.election.alreadyVoted;
  if (election.votingState === "notEligible") return messages.election.notEligible;
  return describeSchedule(election, clock);
}

/** Returns one phrase for each filter that a voter must match. It is empty when all students can vote. */
export function describeEligibility(eligibility: Election["eligibility"]): string[] {
  const { classYears, departments, halls, hasMemberList } = eligibility;
  return [
    classYears.length > 0 ? messages.election.classYears(classYears.map(String)) : "",
    formatList(departments, "or"),
    formatList(halls, "or"),
    hasMemberList ? messages.election.listedMembers : "",
  ].filter(Boolean);
}

export function describePassThreshold({
  numerator,
  denominator,
}: NonNullable<Election["passThreshold"]>): string {
  return numerator * 2 === denominator
    ? messages.election.passesByMajority
    : messages.election.passesByShare(numerator, denominator);
}

export function describeMethod(question: Question): string {
  const { instructions } = messages.election;
  return question.method === "multiple"
    ? instructions.multiple(question.maxSelections)
    : instructions[question.method];
}

/** Returns the line under a candidate's name. */
export function getCandidateSummary(candidate: Candidate): string {
  const firstLine = candidate.statement.trim().split("\n")[0];
  return (
    firstLine || (candidate.kind === "reopenNominations" ? messages.election.reopenDescription : "")
  );
}

/** Yes, No and "Re-open nominations" have a page to read only if the officer wrote a statement. */
export function hasCandidateDetail(candidate: Candidate): boolean {
  return candidate.kind === "person" || candidate.statement !== "";
}
