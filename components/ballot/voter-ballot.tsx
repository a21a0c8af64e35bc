import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import type { Election } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { goBack, Page } from "@/components/ui/screen";
import { useBallotDraft } from "@/hooks/use-ballot-draft";
import { useBallotSubmission } from "@/hooks/use-ballot-submission";
import { useCampusTime } from "@/hooks/use-campus-time";
import { isAnswered } from "@/lib/ballot";
import { describeVotingState } from "@/lib/election";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { saveDraft } from "@/store/ballot-drafts";

import { BallotFlow } from "./ballot-flow";
import { SubmitFooter } from "./submit-footer";

function UnavailableBallot({ election }: Readonly<{ election: Election }>): ReactElement {
  const campusTime = useCampusTime();
  return (
    <Page leading="close">
      <EmptyState
        icon="lock-closed-outline"
        title={describeVotingState(election, campusTime)}
        message={messages.ballot.unavailableMessage}
        action={{ label: messages.common.back, onPress: goBack }}
      />
    </Page>
  );
}

/** The ballot that counts: BallotFlow with the stored draft and the submission. */
export function VoterBallot({ election }: Readonly<{ election: Election }>): ReactElement {
  const draft = useBallotDraft(election);
  const submission = useBallotSubmission(election, draft);

  function closeBallot(): void {
    if (Object.values(draft.answers).some(isAnswered)) showToast(messages.ballot.draftSaved);
    goBack();
  }

  if (submission.outcome) {
    return <Redirect href={`/elections/${election.id}/receipt?outcome=${submission.outcome}`} />;
  }
  if (election.votingState !== "canVote" && !submission.isPending) {
    return <UnavailableBallot election={election} />;
  }

  return (
    <BallotFlow
      election={election}
      answers={draft.answers}
      onAnswersChange={(answers) => saveDraft({ ...draft, answers })}
      onClose={closeBallot}
      isLocked={submission.isPending}
      reviewFooter={<SubmitFooter submission={submission} />}
    />
  );
}
