import { memo, type ReactElement } from "react";
import { useWindowDimensions, type AccessibilityActionEvent } from "react-native";
import { Pressable, View } from "react-native-css/components";
import Sortable from "react-native-sortables";

import type { Candidate } from "@/api/types";
import { CandidateAvatar } from "@/components/election/candidate-avatar";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { getCandidateSummary, hasCandidateDetail } from "@/lib/election";
import { messages } from "@/lib/i18n";

import { RankNumber } from "./rank-number";
import { StatementButton } from "./statement-sheet";

const CONTROL_CLASS_NAME = "flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-60";

/** Below this width, measured in points at the default text size, the name needs the avatar's room. */
const MIN_WIDTH_FOR_AVATAR = 360;

interface RankedRowProps {
  candidate: Candidate;
  index: number;
  isLast: boolean;
  onMove: (candidate: Candidate, toIndex: number) => void;
  onRemove: (candidate: Candidate) => void;
  onOpen: (candidate: Candidate) => void;
}

export const RankedRow = memo(function RankedRow({
  candidate,
  index,
  isLast,
  onMove,
  onRemove,
  onOpen,
}: Readonly<RankedRowProps>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const actions = [
    ...(index > 0 ? [{ name: "moveUp", label: messages.ballot.moveUp }] : []),
    ...(isLast ? [] : [{ name: "moveDown", label: messages.ballot.moveDown }]),
    { name: "remove", label: messages.ballot.remove },
  ];

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "moveUp") onMove(candidate, index - 1);
    if (actionName === "moveDown") onMove(candidate, index + 1);
    if (actionName === "remove") onRemove(candidate);
  }

  return (
    <View className="flex-row items-center rounded-card border-2 border-chart bg-surface">
      <Pressable
        role="button"
        aria-label={messages.ballot.rankedCandidate(candidate.name, index + 1)}
        accessibilityActions={actions}
        onAccessibilityAction={performAction}
        onPress={() => onOpen(candidate)}
        className={CONTROL_CLASS_NAME}
      >
        <RankNumber rank={index + 1} />
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && (
          <CandidateAvatar candidate={candidate} size={40} />
        )}
        <View className="flex-1">
          <Text weight="semibold">{candidate.name}</Text>
          <Text variant="caption" color="secondary">
            {messages.ballot.rank(index + 1)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        size={20}
        color="secondary"
        label={messages.ballot.removeCandidate(candidate.name)}
        onPress={() => onRemove(candidate)}
      />
      <Sortable.Handle>
        <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
          <Icon name="reorder-three-outline" size={26} />
        </View>
      </Sortable.Handle>
    </View>
  );
});

interface UnrankedRowProps {
  candidate: Candidate;
  onRank: (candidate: Candidate) => void;
  onOpen: (candidate: Candidate) => void;
}

export const UnrankedRow = memo(function UnrankedRow({
  candidate,
  onRank,
  onOpen,
}: Readonly<UnrankedRowProps>): ReactElement {
  const summary = getCandidateSummary(candidate);

  return (
    <View className="flex-row items-center rounded-card border-2 border-surface bg-surface">
      <Pressable
        role="button"
        aria-label={messages.ballot.rankCandidate(candidate.name)}
        accessibilityHint={summary}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => onRank(candidate)}
        onPress={() => onRank(candidate)}
        className={CONTROL_CLASS_NAME}
      >
        <Icon name="add-circle-outline" size={26} color="info" />
        <CandidateAvatar candidate={candidate} size={40} />
        <View className="flex-1">
          <Text weight="semibold">{candidate.name}</Text>
          {summary ? (
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={hasCandidateDetail(candidate) ? 1 : undefined}
            >
              {summary}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <StatementButton candidate={candidate} onPress={onOpen} />
    </View>
  );
});
