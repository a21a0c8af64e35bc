import { useQueries } from "@tanstack/react-query";
import { useEffect } from "react";

import { createElectionQuery } from "@/api/elections";
import type { Election } from "@/api/types";
import { isClosed } from "@/lib/election";
import {
  eraseDraft,
  eraseElectionDrafts,
  useBallotDraftStore,
  useStoredDraft,
  type BallotDraft,
} from "@/store/ballot-drafts";
import { useSessionStore } from "@/store/session";

function useUserId(): string {
  return useSessionStore((state) => state.session?.userId ?? "");
}

/** Returns the signed-in user's stored draft for `election`, or an empty one. */
export function useBallotDraft(election: Election): BallotDraft {
  const key = { userId: useUserId(), electionId: election.id };
  return (
    useStoredDraft(key) ?? {
      ...key,
      endsAt: election.endsAt,
      answers: {},
      hasUnansweredSubmission: false,
    }
  );
}

/** Watches each election that has a draft, and erases the draft once it closes or the user has voted. */
export function useDraftCleanup(): void {
  const userId = useUserId();
  const drafts = useBallotDraftStore((state) => state.drafts);
  const electionIds = [...new Set(drafts.map((draft) => draft.electionId))];
  const queries = useQueries({ queries: electionIds.map(createElectionQuery) });

  useEffect(() => {
    for (const { data: election } of queries) {
      if (election && isClosed(election)) eraseElectionDrafts(election.id);
      else if (election?.hasVoted) eraseDraft({ userId, electionId: election.id });
    }
  }, [queries, userId]);
}
