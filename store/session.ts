import { create } from "zustand";
import { persist } from "zustand/middleware";

import { eraseUserDrafts } from "./ballot-drafts";
import { eraseUserEdits } from "./officer-edits";
import { createPersistStorage } from "./storage";

/** Only `signedOut`, which includes deleting the account, erases the user's drafts and edits. */
export type SessionEndReason = "signedOut" | "expired" | "locked";

interface SessionState {
  session: { token: string; userId: string } | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, endReason: null }), {
    name: "session",
    storage: createPersistStorage("secureStorage"),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

/** Returns an empty string while signed out. */
export function useUserId(): string {
  return useSessionStore((state) => state.session?.userId ?? "");
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** Forgets the session on this phone, which returns the app to Sign in and clears the query cache. */
export function endSession(endReason: SessionEndReason): void {
  const { session } = useSessionStore.getState();
  if (session && endReason === "signedOut") {
    eraseUserDrafts(session.userId);
    eraseUserEdits(session.userId);
  }
  useSessionStore.setState({ session: null, endReason });
}
