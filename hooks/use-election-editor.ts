import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { createContext, use, useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { applyFieldErrors, hasErrorCode, showErrorToast } from "@/api/errors";
import { createElection, replaceElection, updateElection } from "@/api/management";
import type { Election, Schemas } from "@/api/types";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useSheet, type Sheet } from "@/hooks/use-sheet";
import { NEW_ELECTION_ID, toElectionInput, type ElectionValues } from "@/lib/election-form";
import { createElectionSchema, findErrorMessage } from "@/lib/election-schema";
import { playHaptic, showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { storeEdits, useHasElectionEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

/** `replace` saves over a newer version, and `create` saves the values as a new draft. */
type SaveMode = "create" | "update" | "replace";

/** `stale`: a newer version exists. `locked`: the draft was published, deleted or handed over. */
type Conflict = "stale" | "locked";

interface ElectionEditor {
  electionId: string;
  limits: Schemas["Limits"];
  form: UseFormReturn<ElectionValues>;
  /** The mode of the save in flight. */
  pendingMode: SaveMode | null;
  save: (mode?: SaveMode) => void;
  /** Erases the edits and leaves the editor. */
  discard: () => void;
  conflictSheet: Sheet<Conflict>;
  /** The question that going back asks while there are unsaved edits. */
  leaving: { isOpen: boolean; stay: () => void; keepEdits: () => void; discardEdits: () => void };
}

export const ElectionEditorContext = createContext<ElectionEditor | null>(null);

export function useElectionEditor(): ElectionEditor {
  const editor = use(ElectionEditorContext);
  if (!editor) throw new Error("useElectionEditor requires an ElectionEditorContext.");
  return editor;
}

function getConflict(error: Error): Conflict | null {
  if (hasErrorCode(error, "stale_version")) return "stale";
  const lockCodes = ["wrong_status", "not_found", "forbidden"] as const;
  return lockCodes.some((code) => hasErrorCode(error, code)) ? "locked" : null;
}

function sendElection(id: string, mode: SaveMode, values: ElectionValues): Promise<Election> {
  const input = toElectionInput(values);
  if (mode === "create") return createElection(input);
  return mode === "replace" ? replaceElection(id, input) : updateElection(id, input);
}

/** Creates the one form that all of the editor's pages share. Each change is stored on the phone. */
export function useElectionEditorState(
  electionId: string,
  initialValues: ElectionValues,
  limits: Schemas["Limits"],
): ElectionEditor {
  const userId = useUserId();
  // The key is fixed, so that a change that follows the session's end is still stored for its user.
  const [editsKey] = useState({ userId, electionId });
  const form = useForm<ElectionValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createElectionSchema(limits)),
    mode: "onTouched",
  });
  const guard = useDiscardGuard(useHasElectionEdits(editsKey));
  const conflictSheet = useSheet<Conflict>();

  useEffect(() => {
    let storedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The form changes its values in place, and also reports a blur, which changes none.
        const json = JSON.stringify(values);
        if (json !== storedJson) storeEdits(editsKey, { election: JSON.parse(json) });
        storedJson = json;
      },
    });
  }, [form, editsKey]);

  function eraseEdits(): void {
    guard.allowLeaving();
    storeEdits(editsKey, { election: undefined });
  }

  const saving = useMutation({
    mutationFn: ({ mode, values }: { mode: SaveMode; values: ElectionValues }) =>
      sendElection(electionId, mode, values),
    onSuccess: (election) => {
      eraseEdits();
      conflictSheet.close();
      playHaptic("success");
      showToast(messages.editor.saved);
      router.dismissTo(`/manage/elections/${election.id}`);
    },
    onError: (error, { mode }) => {
      const conflict = mode === "create" ? null : getConflict(error);
      if (conflict) return conflictSheet.open(conflict);
      applyFieldErrors(error, form.setError);
      conflictSheet.close();
      showErrorToast(error);
    },
  });

  function save(mode: SaveMode = electionId === NEW_ELECTION_ID ? "create" : "update"): void {
    Keyboard.dismiss();
    void form.handleSubmit(
      (values) => saving.mutate({ mode, values }),
      (errors) => showToast(findErrorMessage(errors) ?? messages.common.unknownError, "error"),
    )();
  }

  return {
    electionId,
    limits,
    form,
    pendingMode: saving.isPending ? saving.variables.mode : null,
    save,
    discard: () => {
      eraseEdits();
      conflictSheet.close();
      router.back();
    },
    conflictSheet,
    leaving: {
      isOpen: guard.sheetProps.isOpen,
      stay: guard.sheetProps.onClose,
      keepEdits: guard.sheetProps.onConfirm,
      discardEdits: () => {
        eraseEdits();
        guard.sheetProps.onConfirm();
      },
    },
  };
}
