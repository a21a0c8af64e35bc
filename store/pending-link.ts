import { create } from "zustand";

/** The election that a link or an alert pointed to while the user still had to sign in. */
export const usePendingLinkStore = create<{ electionId: string | null }>(() => ({
  electionId: null,
}));
