import { useAlertLogStore } from "@/store/alert-log";
import { eraseEndedDrafts, useBallotDraftStore } from "@/store/ballot-drafts";
import { useOfficerEditStore } from "@/store/officer-edits";
import { useSessionStore } from "@/store/session";
import { useSettingsStore } from "@/store/settings";

import { restoreCache } from "./cache-persistence";

/** Loads what the previous launch stored. No store may be read or written before this resolves. */
export async function restoreState(): Promise<void> {
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
    useAlertLogStore.persist.rehydrate(),
    useBallotDraftStore.persist.rehydrate(),
    useOfficerEditStore.persist.rehydrate(),
  ]);
  eraseEndedDrafts(Date.now());
  await restoreCache();
}
