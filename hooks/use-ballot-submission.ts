import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { cacheParticipation, castBallot } from "@/api/ballots";
import { electionKeys } from "@/api/elections";
import { ApiError, hasErrorCode, showErrorToast } from "@/api/errors";
import { queryClient } from "@/api/query-client";
import type { Election } from "@/api/types";
import { createBallotInput } from "@/lib/ballot";
import { playHaptic } from "@/lib/feedback";
import { useServices } from "@/services";
import { eraseDraft, markSubmission, type BallotDraft } from "@/store/ballot-drafts";

/** `recovered` means that an earlier attempt was stored although its response never arrived. */
type Outcome = "cast" | "recovered";

export interface BallotSubmission {
  submit: () => void;
  isPending: boolean;
  /** An attempt got no definite answer, so the server may hold the ballot. */
  isUnconfirmed: boolean;
  outcome: Outcome | null;
}

/** Only a 4xx response proves that the ballot was not stored. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function useBallotSubmission(election: Election, draft: BallotDraft): BallotSubmission {
  const { crashReporter } = useServices();
  // Held here too, because the draft is erased as soon as the election reports the vote.
  const [isUnconfirmed, setIsUnconfirmed] = useState(draft.hasUnansweredSubmission);

  async function sendBallot(): Promise<{ receiptCode: string; outcome: Outcome }> {
    // Stored before sending, since the app may be closed while the request is in flight.
    markSubmission(draft, true);
    const body = createBallotInput(election.questions, draft.answers);
    try {
      return { receiptCode: await castBallot(election.id, body), outcome: "cast" };
    } catch (error) {
      if (isUnconfirmed && hasErrorCode(error, "already_voted") && error.body.receiptCode) {
        return { receiptCode: error.body.receiptCode, outcome: "recovered" };
      }
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: sendBallot,
    onSuccess: ({ receiptCode }) => {
      playHaptic("success");
      eraseDraft(draft);
      cacheParticipation(election.id, receiptCode);
    },
    onError: (error) => {
      // A new error with the code alone, so that no message can carry a choice into the report.
      const code = error instanceof ApiError ? error.body.code : error.name;
      crashReporter.reportError(
        new Error(`Ballot submission failed with code ${code}.`),
        election.id,
      );
      playHaptic("warning");
      if (isRefusal(error)) {
        markSubmission(draft, isUnconfirmed);
        showErrorToast(error);
      } else {
        setIsUnconfirmed(true);
      }
      void queryClient.invalidateQueries({ queryKey: electionKeys.all });
    },
  });

  const isFoundOnServer = isUnconfirmed && election.hasVoted && !mutation.isPending;

  return {
    submit: () => mutation.mutate(),
    isPending: mutation.isPending,
    isUnconfirmed,
    outcome: mutation.data?.outcome ?? (isFoundOnServer ? "recovered" : null),
  };
}
