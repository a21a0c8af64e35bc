import type { Election, Schemas } from "@/api/types";
import { messages } from "@/lib/i18n";

import { getCandidateNames, type Count } from "./count";

const text = messages.results.notices;

/** What the bars alone would not make clear about a question's result. */
export interface Notice {
  kind: Schemas["Outcome"] | "tie" | "vacancy" | "information";
  title?: string;
  message: string;
}

export type PassRules = Pick<Election, "passThreshold" | "minimumTurnoutPercent">;

function describeOutcome(
  outcome: Schemas["Outcome"],
  { passThreshold, minimumTurnoutPercent }: PassRules,
  turnout: Schemas["Turnout"],
): string {
  if (outcome === "quorumNotMet") {
    const voterCount = turnout.eligibleCount + turnout.lateRegistrationCount;
    return text.neededTurnout(minimumTurnoutPercent ?? 0, turnout.ballotCount, voterCount);
  }
  return passThreshold && passThreshold.numerator * 2 !== passThreshold.denominator
    ? text.neededShare(passThreshold.numerator, passThreshold.denominator)
    : text.neededMajority;
}

export function listNotices(
  { question, result, isFinal }: Count,
  rules: PassRules,
  turnout: Schemas["Turnout"],
): Notice[] {
  const { outcome, winners, tied } = result;
  if (outcome) {
    const message = describeOutcome(outcome, rules, turnout);
    return [{ kind: outcome, title: text.outcomes[outcome], message }];
  }
  if (result.ballotCount === 0) {
    return isFinal
      ? [{ kind: "information", title: text.noWinner, message: text.noAnswers }]
      : [{ kind: "information", message: text.noAnswersYet }];
  }
  if (result.isFirstPreferencesOnly) {
    return [{ kind: "information", message: text.firstPreferencesOnly }];
  }

  const notices: Notice[] = [];
  const openSeatCount = question.seats - winners.length;
  if (tied.length > 0) {
    const names = getCandidateNames(question, tied);
    notices.push({
      kind: "tie",
      title: isFinal ? text.tie : text.tiedSoFar,
      message: question.seats === 1 ? text.tied(names) : text.tiedForSeats(names, openSeatCount),
    });
  } else if (isFinal && openSeatCount > 0) {
    const title = text.unfilled(openSeatCount);
    notices.push({ kind: "information", title, message: text.unfilledMessage });
  }
  if (isFinal && result.vacantSeatCount > 0) {
    const message = text.vacantMessage(question.seats);
    notices.push({ kind: "vacancy", title: text.vacant, message });
  }
  return notices;
}
