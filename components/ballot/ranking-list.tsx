import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";
import Sortable, { type SortableGridProps } from "react-native-sortables";

import type { Candidate, Question } from "@/api/types";
import { Button } from "@/components/ui/button";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { getChosenCandidates, hasManyCandidates, moveChoice } from "@/lib/ballot";
import { announceMessage, playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { CandidateSearch } from "./candidate-search";
import { RankedRow, UnrankedRow } from "./ranking-rows";
import { StatementSheet } from "./statement-sheet";

interface MoveButtonsProps {
  index: number;
  rankedCount: number;
  onMove: (toIndex: number) => void;
}

/** Reorders by tap, for those who cannot drag. */
function MoveButtons({ index, rankedCount, onMove }: Readonly<MoveButtonsProps>): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <Text color="secondary">{messages.ballot.rank(index + 1)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          size="small"
          icon="arrow-up"
          className="grow"
          label={messages.ballot.moveUp}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Button
          variant="tinted"
          size="small"
          icon="arrow-down"
          className="grow"
          label={messages.ballot.moveDown}
          isDisabled={index === rankedCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </View>
  );
}

interface RankingListProps {
  question: Question;
  choices: string[];
  onChange: (choices: string[]) => void;
  /** The scroll view around the list, which scrolls when a drag nears its edge. */
  scrollRef: SortableGridProps<Candidate>["scrollableRef"];
}

export function RankingList({
  question,
  choices,
  onChange,
  scrollRef,
}: Readonly<RankingListProps>): ReactElement {
  const [openCandidate, setOpenCandidate] = useState<Candidate | null>(null);
  const ranked = getChosenCandidates(question, choices);
  const unranked = question.candidates.filter(({ id }) => !choices.includes(id));

  const moveCandidate = useStableCallback((candidate: Candidate, toIndex: number) => {
    playHaptic("selection");
    onChange(moveChoice(choices, candidate.id, toIndex));
    announceMessage(messages.ballot.rankedCandidate(candidate.name, toIndex + 1));
  });
  const rankCandidate = useStableCallback((candidate: Candidate) =>
    moveCandidate(candidate, choices.length),
  );
  const removeCandidate = useStableCallback((candidate: Candidate) => {
    playHaptic("selection");
    onChange(choices.filter((id) => id !== candidate.id));
    announceMessage(messages.ballot.removedCandidate(candidate.name));
  });

  return (
    <View className="gap-2">
      {ranked.length > 0 && (
        <>
          <SectionHeader title={messages.ballot.yourRanking} />
          <Sortable.Grid
            data={ranked}
            rowGap={8}
            customHandle
            overDrag="vertical"
            activeItemScale={1.03}
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onOrderChange={() => playHaptic("selection")}
            onDragEnd={({ fromIndex, toIndex }) => {
              const candidate = ranked[fromIndex];
              if (candidate) moveCandidate(candidate, toIndex);
            }}
            renderItem={({ item, index }) => (
              <RankedRow
                candidate={item}
                index={index}
                isLast={index === ranked.length - 1}
                onMove={moveCandidate}
                onRemove={removeCandidate}
                onOpen={setOpenCandidate}
              />
            )}
          />
        </>
      )}
      {unranked.length > 0 && (
        <>
          <SectionHeader title={messages.ballot.notRanked} />
          <CandidateSearch
            candidates={unranked}
            isSearchable={hasManyCandidates(question)}
            renderCandidate={(candidate) => (
              <UnrankedRow
                key={candidate.id}
                candidate={candidate}
                onRank={rankCandidate}
                onOpen={setOpenCandidate}
              />
            )}
          />
        </>
      )}
      <StatementSheet candidate={openCandidate} onClose={() => setOpenCandidate(null)}>
        {openCandidate && choices.includes(openCandidate.id) && (
          <MoveButtons
            index={choices.indexOf(openCandidate.id)}
            rankedCount={choices.length}
            onMove={(toIndex) => moveCandidate(openCandidate, toIndex)}
          />
        )}
      </StatementSheet>
    </View>
  );
}
