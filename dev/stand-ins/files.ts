import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker, FileSharing, PickedFile } from "@/services/types";

import { getState, updateState } from "./state";

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  return asset?.file ? { name: asset.name, uri: asset.uri, blob: asset.file } : null;
}

export const filePicker: FilePicker = {
  pickPhoto: () => pickDocument(["image/*"]),
  pickDocument,
};

/** Records the file and downloads it, in place of the share sheet. */
export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const blob = new Blob([content as BlobPart], { type: mimeType });
    const text = await blob.text();
    updateState({ sharedFiles: [...getState().sharedFiles, { name, mimeType, text }] });

    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
  },
};
