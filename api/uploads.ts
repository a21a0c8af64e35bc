import { messages } from "@/lib/i18n";
import type { PickedFile, UploadRequest } from "@/services/types";

import { API_URL, checkResponse, getAuthorizationHeaders } from "./client";
import { ApiError } from "./errors";
import type { Schemas } from "./types";

const UPLOAD_TIMEOUT_MS = 180_000;

export interface Upload extends Pick<UploadRequest, "onProgress"> {
  file: PickedFile;
  /** A larger file is refused before it is sent. */
  maxByteCount: number;
}

async function uploadFile<Data>(
  method: UploadRequest["method"],
  path: string,
  { file, maxByteCount, onProgress }: Upload,
): Promise<Data> {
  if (file.byteCount > maxByteCount) {
    const message = messages.manage.fileTooLarge(maxByteCount);
    throw new ApiError(413, { code: "payload_too_large", message });
  }

  const headers = getAuthorizationHeaders();
  const { status, body } = await file
    .upload({ url: `${API_URL}${path}`, method, headers, onProgress, timeoutMs: UPLOAD_TIMEOUT_MS })
    .catch(() => {
      throw new ApiError(0, { code: "offline", message: messages.common.offlineError });
    });
  await checkResponse(new Response(body, { status }), headers.Authorization);
  return JSON.parse(body);
}

export function uploadPhoto(upload: Upload): Promise<Schemas["Photo"]> {
  return uploadFile("POST", "/photos", upload);
}

export function uploadRoster(upload: Upload, isDryRun: boolean): Promise<Schemas["RosterImport"]> {
  return uploadFile("PUT", `/admin/roster?dryRun=${isDryRun}`, upload);
}
