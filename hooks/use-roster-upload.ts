import { useState } from "react";

import { useImportRoster, usePreviewRoster } from "@/api/admin";
import { useConfig } from "@/api/config";
import { showErrorToast } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { useServices } from "@/services";

/** File providers label a CSV file in many ways, so the server decides what it can read. */
const MIME_TYPES = ["*/*"];

export interface RosterUpload {
  fileName: string | null;
  percent: number;
  isPreviewing: boolean;
  preview: Schemas["RosterImport"] | undefined;
  previewError: Error | null;
  isImporting: boolean;
  importError: Error | null;
  /** Sends the chosen file as a dry run. */
  pickFile: () => void;
  /** Sends the previewed file again, to be saved. */
  importFile: (onImported: () => void) => void;
  reset: () => void;
}

export function useRosterUpload(): RosterUpload {
  const { filePicker } = useServices();
  const maxByteCount = useConfig().data?.limits.rosterBytes ?? Infinity;
  const previewing = usePreviewRoster();
  const importing = useImportRoster();
  const [percent, setPercent] = useState(0);

  async function previewFile(): Promise<void> {
    const file = await filePicker.pickDocument(MIME_TYPES);
    if (!file) return;
    setPercent(0);
    importing.reset();
    previewing.mutate({ file, maxByteCount, onProgress: setPercent });
  }

  return {
    fileName: previewing.variables?.file.name ?? null,
    percent,
    isPreviewing: previewing.isPending,
    preview: previewing.data,
    previewError: previewing.error,
    isImporting: importing.isPending,
    importError: importing.error,
    pickFile: () => void previewFile().catch(showErrorToast),
    importFile: (onImported) => {
      if (!previewing.variables) return;
      setPercent(0);
      importing.mutate(previewing.variables, { onSuccess: onImported });
    },
    reset: previewing.reset,
  };
}
