import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Answers } from "@/lib/ballot";

import { createPersistStorage } from "./storage";

export interface BallotDraft {
  userId: string;
  electionId: string;
  endsAt: string;
  answers: Answers;
  /** A submission was sent and no response came, so the server may hold this ballot already. */
  hasUnansweredSubmission: boolean;
}

type DraftKey = Pick<BallotDraft, "userId" | "electionId">;

interface BallotDraftState {
  drafts: BallotDraft[];
}

export const useBallotDraftStore = create<BallotDraftState>()(
  persist((): BallotDraftState => ({ drafts: [] }), {
    name: "ballot-drafts",
    storage: createPersistStorage("encryptedStorage"),
    skipHydration: true,
  }),
);

function hasKey(draft: BallotDraft, key: DraftKey): boolean {
  return draft.userId === key.userId && draft.electionId === key.electionId;
}

function eraseDrafts(isErased: (draft: BallotDraft) => boolean): void {
  const { drafts } = useBallotDraftStore.getState();
  if (drafts.some(isErased)) {
    useBallotDraftStore.setState({ drafts: drafts.filter((draft) => !isErased(draft)) });
  }
}

export function useStoredDraft(key: DraftKey): BallotDraft | undefined {
  return useBallotDraftStore(({ drafts }) => drafts.find((draft) => hasKey(draft, key)));
}

export function saveDraft(draft: BallotDraft): void {
  useBallotDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter((other) => !hasKey(other, draft)), draft],
  }));
}

export function markSubmission(key: DraftKey, hasUnansweredSubmission: boolean): void {
  useBallotDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) =>
      hasKey(draft, key) ? { ...draft, hasUnansweredSubmission } : draft,
    ),
  }));
}

export function eraseDraft(key: DraftKey): void {
  eraseDrafts((draft) => hasKey(draft, key));
}

export function eraseUserDrafts(userId: string): void {
  eraseDrafts((draft) => draft.userId === userId);
}

/** Erases the drafts of every account on this phone for an election that has closed. */
export function eraseElectionDrafts(electionId: string): void {
  eraseDrafts((draft) => draft.electionId === electionId);
}

export function eraseEndedDrafts(now: number): void {
  eraseDrafts((draft) => Date.parse(draft.endsAt) <= now);
}
