import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showErrorToast } from "@/api/errors";
import { useServices } from "@/services";

export interface ExportFile {
  name: string;
  mimeType: string;
  fetchContent: () => Promise<Uint8Array>;
}

/** Downloads `file` and hands it to the share sheet. */
export function useShareExport(file: ExportFile): UseMutationResult<void, Error, void> {
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const content = await file.fetchContent();
      await fileSharing.shareFile({ name: file.name, mimeType: file.mimeType, content });
    },
    onError: (error) => showErrorToast(error),
  });
}
