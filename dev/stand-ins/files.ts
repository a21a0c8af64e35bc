import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker, FileSharing, PickedFile, UploadRequest } from "@/services/types";

import { getState, updateState } from "./state";

function uploadFile(
  file: File,
  { url, method, headers, onProgress, timeoutMs }: UploadRequest,
): ReturnType<PickedFile["upload"]> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = timeoutMs;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => onProgress((100 * loaded) / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.ontimeout = () => reject(new Error(`No response from ${url}.`));

    const body = new FormData();
    body.append("file", file);
    request.send(body);
  });
}

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset?.file) {
    return null;
  }
  const { name, uri, file } = asset;
  return { name, uri, byteCount: file.size, upload: (request) => uploadFile(file, request) };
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
