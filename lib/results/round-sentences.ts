import { messages } from "@/lib/i18n";

import {
  getCandidateName,
  getCandidateNames,
  getRound,
  getVotes,
  type Count,
  type Round,
} from "./count";

const text = messages.results.rounds;

const MAX_NAMED_GAIN_COUNT = 3;

function describeGains({ question }: Count, previous: Round, round: Round): string[] {
  const gains = round.votes
    .map(({ candidateId, count }) => ({
      name: getCandidateName(question, candidateId),
      votes: count - getVotes(previous, candidateId),
    }))
    .filter(({ votes }) => votes > 0)
    .sort((first, second) => second.votes - first.votes);

  if (gains.length > MAX_NAMED_GAIN_COUNT + 1) {
    const others = gains.splice(MAX_NAMED_GAIN_COUNT);
    const votes = others.reduce((sum, gain) => sum + gain.votes, 0);
    gains.push({ name: text.others(others.length), votes });
  }
  return gains.map(({ name, votes }, index) =>
    index === 0 ? text.firstGain(votes, name) : text.nextGain(votes, name),
  );
}

function getSurplus({ result }: Count, round: Round, candidateId: string): number {
  return getVotes(round, candidateId) - (result.quota ?? 0);
}

/** Describes the ballots that moved between `previous` and `round`. */
function describeTransfer(count: Count, previous: Round, round: Round): string[] {
  const { surplusFrom, eliminated } = previous;
  const cause = surplusFrom
    ? text.surplusPassedOn(
        getCandidateName(count.question, surplusFrom),
        getSurplus(count, previous, surplusFrom),
      )
    : text.wasEliminated(getCandidateNames(count.question, eliminated));
  const sentences = [text.transfer(cause, describeGains(count, previous, round))];

  const exhausted = round.exhausted - previous.exhausted;
  const describeExhausted = surplusFrom ? text.exhaustedOrTruncated : text.exhausted;
  if (exhausted > 0) sentences.push(describeExhausted(exhausted));
  return sentences;
}

function describeRunoffDecision({ question, result }: Count, round: Round): string[] {
  const [winner] = getCandidateNames(question, round.elected);
  if (winner !== undefined) {
    return [
      round === result.rounds[0]
        ? text.hasFirstChoiceMajority(winner)
        : text.hasMajority(winner, result.ballotCount - round.exhausted),
    ];
  }

  const eliminated = getCandidateNames(question, round.eliminated);
  const [lowest] = eliminated;
  if (lowest === undefined) {
    const votes = (result.ballotCount - round.exhausted) / result.tied.length;
    return [text.allTied(getCandidateNames(question, result.tied), votes)];
  }
  return [
    text.noMajority,
    eliminated.length === 1 ? text.hasFewest(lowest) : text.tiedForFewest(eliminated),
  ];
}

function describeStvElections({ question }: Count, round: Round, quota: number): string[] {
  const withQuota = round.elected.filter((id) => getVotes(round, id) >= quota);
  const withoutQuota = round.elected.filter((id) => !withQuota.includes(id));
  const sentences = [];
  if (withQuota.length > 0) {
    sentences.push(text.reachesQuota(getCandidateNames(question, withQuota), quota));
  }
  if (withoutQuota.length > 0) {
    sentences.push(text.fillsLastSeats(getCandidateNames(question, withoutQuota)));
  }
  return sentences;
}

/** Describes whose ballots move next, and how a tie for that was broken. */
function describeStvSelection(count: Count, round: Round): string[] {
  const candidateId = round.surplusFrom ?? round.eliminated.at(0);
  if (!candidateId) return [];
  const name = getCandidateName(count.question, candidateId);

  if (round.tieBreak) {
    const tiedNames = round.votes
      .filter((entry) => entry.count === getVotes(round, candidateId))
      .map((entry) => getCandidateName(count.question, entry.candidateId));
    const { surplus, fewest } = text.tieBreaks[round.tieBreak];
    return [(round.surplusFrom ? surplus : fewest)(tiedNames, name)];
  }
  return [
    round.surplusFrom
      ? text.surplusMovesNext(name, getSurplus(count, round, candidateId))
      : text.hasFewest(name),
  ];
}

/**
 * Explains a round of a ranked count in up to two paragraphs: the transfer that produced it, and
 * the decisions on its totals. Other tallies have nothing to explain.
 */
export function describeRound(count: Count, roundIndex: number): string[] {
  const { question, result } = count;
  if (question.method !== "ranked" || result.isFirstPreferencesOnly || result.ballotCount === 0) {
    return [];
  }

  const round = getRound(result, roundIndex);
  const transfer =
    roundIndex > 0 ? describeTransfer(count, getRound(result, roundIndex - 1), round) : [];
  const decisions =
    result.quota === null
      ? describeRunoffDecision(count, round)
      : [
          ...describeStvElections(count, round, result.quota),
          ...describeStvSelection(count, round),
        ];
  return [transfer.join(" "), decisions.join(" ")].filter(Boolean);
}
