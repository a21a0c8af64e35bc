import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Question, QuestionResult, Schemas } from "@/api/types";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { buildChart } from "@/lib/results/chart";
import { getRound, type Count } from "@/lib/results/count";
import { listNotices, type Notice, type PassRules } from "@/lib/results/notices";
import { describeRound } from "@/lib/results/round-sentences";

import { CandidateBar } from "./candidate-bar";
import { RoundPicker } from "./round-picker";

const text = messages.results;

const SHORT_CHART_ROW_COUNT = 6;
const RUNNER_UP_COUNT = 2;

const NOTICE_STYLES: Record<Notice["kind"], { icon: IconName; tone: Tone }> = {
  passed: { icon: "checkmark-circle", tone: "success" },
  failed: { icon: "close-circle", tone: "danger" },
  quorumNotMet: { icon: "flag", tone: "warning" },
  tie: { icon: "swap-horizontal", tone: "warning" },
  vacancy: { icon: "refresh", tone: "accent" },
  information: { icon: "information-circle-outline", tone: "neutral" },
};

function describeQuestion({ method, seats, candidates }: Question): string {
  const methodName = messages.election.methods[method];
  const hasSeats = candidates.some(({ kind }) => kind === "person");
  return hasSeats ? `${methodName} · ${messages.election.seatCount(seats)}` : methodName;
}

function describeTotals(result: QuestionResult, roundIndex: number): string {
  const { exhausted } = getRound(result, roundIndex);
  return [
    text.answered(result.ballotCount),
    exhausted > 0 && text.exhaustedTotal(exhausted),
    text.abstained(result.abstainCount),
  ]
    .filter(Boolean)
    .join(" · ");
}

interface QuestionCardProps {
  count: Count;
  rules: PassRules;
  turnout: Schemas["Turnout"];
}

export function QuestionCard({ count, rules, turnout }: Readonly<QuestionCardProps>): ReactElement {
  const { question, result, isFinal } = count;
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const [isExpanded, setIsExpanded] = useState(false);

  // A live tally can lose rounds as ballots arrive.
  const roundIndex = Math.min(selectedIndex, result.rounds.length - 1);
  const { rows, ...scale } = buildChart(count, roundIndex, rules.passThreshold);
  const collapsedCount = Math.max(
    SHORT_CHART_ROW_COUNT,
    question.seats + result.tied.length + RUNNER_UP_COUNT,
  );
  // The button takes a row itself, so hiding a single row would save nothing.
  const isCollapsible = rows.length > collapsedCount + 1;
  // Under a long chart, the explanation would be off screen while the user steps through the rounds.
  const isLong = rows.length > SHORT_CHART_ROW_COUNT;

  function selectRound(index: number): void {
    setSelectedIndex(index);
    announceMessage(`${text.round(index + 1)}. ${describeRound(count, index).join(" ")}`);
  }

  const paragraphs = describeRound(count, roundIndex);
  const explanation = paragraphs.length > 0 && (
    <View className="gap-1.5">
      {!isFinal && (
        <Text variant="caption" weight="semibold" color="secondary">
          {text.rounds.provisional}
        </Text>
      )}
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="callout">
          {paragraph}
        </Text>
      ))}
    </View>
  );

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="heading" className="max-w-full">
          {question.prompt}
        </Text>
        <Text variant="caption" color="secondary" className="max-w-full">
          {describeQuestion(question)}
        </Text>
      </View>
      {result.quota !== null && (
        <Text variant="caption" color="secondary" className="-mt-2">
          {text.quota(result.quota)}
        </Text>
      )}
      {listNotices(count, rules, turnout).map(({ kind, title, message }) => (
        <Banner key={kind} {...NOTICE_STYLES[kind]} title={title} message={message} />
      ))}
      {result.rounds.length > 1 && (
        <RoundPicker count={count} roundIndex={roundIndex} onChange={selectRound} />
      )}
      {isLong && explanation}
      <View role="list" aria-label={question.prompt} className="gap-3">
        {(isCollapsible && !isExpanded ? rows.slice(0, collapsedCount) : rows).map((row) => (
          <CandidateBar key={row.candidate.id} row={row} {...scale} />
        ))}
      </View>
      {isCollapsible && (
        <Button
          variant="plain"
          size="small"
          label={isExpanded ? text.showFewer : messages.election.showAll(rows.length)}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-3"
        />
      )}
      <Divider className="mt-1" />
      {!isLong && explanation}
      <Text variant="caption" color="secondary">
        {describeTotals(result, roundIndex)}
      </Text>
    </Card>
  );
}
