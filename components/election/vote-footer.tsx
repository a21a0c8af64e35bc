import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Election } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useBallotDraft } from "@/hooks/use-ballot-draft";
import { useCampusTime } from "@/hooks/use-campus-time";
import { isAnswered } from "@/lib/ballot";
import { describeSchedule, describeVotingState, isClosed, isClosingSoon } from "@/lib/election";
import { messages } from "@/lib/i18n";

export function VoteFooter({ election }: Readonly<{ election: Election }>): ReactElement {
  const campusTime = useCampusTime();
  const canVote = election.votingState === "canVote";
  const hasDraft = Object.values(useBallotDraft(election).answers).some(isAnswered);
  const isUrgent = canVote && isClosingSoon(election, campusTime.now);
  const describeState = isClosed(election) ? describeSchedule : describeVotingState;

  return (
    <>
      <Text
        variant="caption"
        weight="semibold"
        color={isUrgent ? "warning" : "secondary"}
        className="text-center"
      >
        {describeState(election, campusTime)}
      </Text>
      {isClosed(election) ? (
        <Button
          label={messages.election.seeResults}
          onPress={() => router.push(`/elections/${election.id}/results`)}
        />
      ) : (
        <Button
          label={canVote && hasDraft ? messages.election.continueBallot : messages.election.vote}
          isDisabled={!canVote}
          onPress={() => router.push(`/elections/${election.id}/ballot`)}
        />
      )}
    </>
  );
}
