import { router } from "expo-router";

import { useChangeStatus, useDeleteElection, type StatusAction } from "@/api/management";
import { useSheet, type Sheet } from "@/hooks/use-sheet";
import { playHaptic, showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { storeEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

export type ConfirmedAction = StatusAction | "delete";

export interface ElectionActions {
  sheet: Sheet<ConfirmedAction>;
  /** Opens the sheet that confirms `action`. */
  ask: (action: ConfirmedAction) => void;
  perform: (action: ConfirmedAction) => void;
  isPending: boolean;
  error: Error | null;
}

export function useElectionActions(electionId: string): ElectionActions {
  const userId = useUserId();
  const sheet = useSheet<ConfirmedAction>();
  const statusChange = useChangeStatus(electionId);
  const deletion = useDeleteElection(electionId);

  function reportSuccess(action: ConfirmedAction): void {
    sheet.close();
    playHaptic("success");
    showToast(messages.manage.actions[action].done);
  }

  function finishDeletion(): void {
    storeEdits({ userId, electionId }, { election: undefined });
    reportSuccess("delete");
    router.dismissTo("/manage");
  }

  return {
    sheet,
    ask: (action) => {
      statusChange.reset();
      deletion.reset();
      sheet.open(action);
    },
    perform: (action) => {
      if (action === "delete") deletion.mutate(undefined, { onSuccess: finishDeletion });
      else statusChange.mutate(action, { onSuccess: () => reportSuccess(action) });
    },
    isPending: statusChange.isPending || deletion.isPending,
    error: statusChange.error ?? deletion.error,
  };
}
