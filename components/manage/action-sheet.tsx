import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native-css/components";

import { hasErrorCode } from "@/api/errors";
import type { Election, Schemas } from "@/api/types";
import { Banner } from "@/components/ui/banner";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCampusTime, type CampusTime } from "@/hooks/use-campus-time";
import type { ConfirmedAction, ElectionActions } from "@/hooks/use-election-actions";
import { messages } from "@/lib/i18n";

type Problem = Schemas["Problem"];

const text = messages.manage;

function describeConsequence(
  action: ConfirmedAction,
  { startsAt, endsAt }: Election,
  { now, formatDateTime }: CampusTime,
): string {
  const { consequences } = text;
  const end = formatDateTime(endsAt);
  if (action === "open" || action === "close") return consequences[action](end);
  if (action !== "publish") return consequences[action];
  return Date.parse(startsAt) <= now
    ? consequences.publishAndOpen(end)
    : consequences.publish(formatDateTime(startsAt), end);
}

function describeLocation({ questionIndex, field }: Problem, election: Election): string {
  const { editor } = messages;
  if (typeof questionIndex === "number") {
    const prompt = election.questions[questionIndex]?.prompt;
    return [editor.questionTitle(questionIndex), prompt].filter(Boolean).join(" · ");
  }
  if (field === "endsAt") return editor.schedule;
  return field === "passThreshold" ? editor.passing : editor.questions;
}

function openProblem({ questionIndex, field }: Problem, electionId: string): void {
  if (typeof questionIndex !== "number") {
    return router.push(`/manage/elections/${electionId}/edit?field=${field}`);
  }
  // The anchor puts the editor's first page, which has Save, under the question's page.
  router.push(`/manage/elections/${electionId}/edit/questions/${questionIndex}`, {
    withAnchor: true,
  });
}

interface ProblemRowProps {
  problem: Problem;
  election: Election;
  onPress: () => void;
}

function ProblemRow({ problem, election, onPress }: Readonly<ProblemRowProps>): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-control bg-background p-3 active:opacity-70"
    >
      <Icon name="alert-circle" size={22} color="warning" />
      <View className="flex-1">
        <Text variant="callout" weight="semibold">
          {problem.message}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {describeLocation(problem, election)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

interface ActionSheetProps {
  election: Election;
  actions: ElectionActions;
  /** What blocked publishing when the page loaded. A refusal replaces it. */
  problems: Problem[];
  hasEdits: boolean;
}

/** Confirms an action, or lists what blocks publishing. */
export function ActionSheet({
  election,
  actions: { sheet, perform, isPending, error },
  problems,
  hasEdits,
}: Readonly<ActionSheetProps>): ReactElement {
  const campusTime = useCampusTime();
  const action = sheet.subject ?? "publish";
  const blockers = hasErrorCode(error, "not_publishable") ? (error.body.problems ?? []) : problems;

  if (action === "publish" && blockers.length > 0) {
    return (
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={text.problemsTitle}>
        <Text color="secondary">{text.problemsMessage(blockers.length)}</Text>
        <View className="gap-2">
          {blockers.map((problem, index) => (
            <ProblemRow
              key={index}
              problem={problem}
              election={election}
              onPress={() => {
                sheet.close();
                openProblem(problem, election.id);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    );
  }

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onConfirm={() => perform(action)}
      title={text.actions[action].title}
      message={describeConsequence(action, election, campusTime)}
      confirmLabel={text.actions[action].confirmLabel}
      isDestructive={action === "close" || action === "delete"}
      isLoading={isPending}
      error={error}
    >
      {action === "publish" && hasEdits && (
        <Banner tone="warning" icon="create-outline" message={text.publishWithoutEdits} />
      )}
    </ConfirmSheet>
  );
}
