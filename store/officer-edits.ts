import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { ElectionValues } from "@/lib/election-form";

import { createPersistStorage } from "./storage";

/** What an officer has typed for one election and not sent yet. */
interface OfficerEdits {
  userId: string;
  /** `NEW_ELECTION_ID` for an election that the server does not hold yet. */
  electionId: string;
  election?: ElectionValues;
  updateBody?: string;
}

type EditsKey = Pick<OfficerEdits, "userId" | "electionId">;

interface OfficerEditState {
  entries: OfficerEdits[];
}

/** Outlives a restart and an expired session, but not a sign-out. */
export const useOfficerEditStore = create<OfficerEditState>()(
  persist((): OfficerEditState => ({ entries: [] }), {
    name: "officer-edits",
    storage: createPersistStorage("encryptedStorage"),
    skipHydration: true,
  }),
);

function hasKey(entry: OfficerEdits, key: EditsKey): boolean {
  return entry.userId === key.userId && entry.electionId === key.electionId;
}

export function getEdits(key: EditsKey): OfficerEdits | undefined {
  return useOfficerEditStore.getState().entries.find((entry) => hasKey(entry, key));
}

export function useHasElectionEdits(key: EditsKey): boolean {
  return useOfficerEditStore(({ entries }) =>
    entries.some((entry) => hasKey(entry, key) && entry.election !== undefined),
  );
}

/** A field of `changes` that is set to undefined is erased. */
export function storeEdits(
  key: EditsKey,
  changes: Pick<OfficerEdits, "election" | "updateBody">,
): void {
  const entry = { ...getEdits(key), ...key, ...changes };
  useOfficerEditStore.setState(({ entries }) => {
    const others = entries.filter((other) => !hasKey(other, key));
    return { entries: entry.election || entry.updateBody ? [entry, ...others] : others };
  });
}

export function eraseUserEdits(userId: string): void {
  useOfficerEditStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.userId !== userId),
  }));
}
