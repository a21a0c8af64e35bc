import createClient, { type Middleware } from "openapi-fetch";

import { messages } from "@/lib/i18n";
import { useConnectionStore } from "@/store/connection";
import { endSession, getSessionToken } from "@/store/session";

import { ApiError } from "./errors";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/$/, "");

const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 20_000;

/** Rejects with the code `offline` when no response arrives in time. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutMs = request.method === "GET" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    useConnectionStore.setState({ isServerReachable: true });
    return response;
  } catch {
    useConnectionStore.setState({ isServerReachable: false });
    throw new ApiError(0, { code: "offline", message: messages.common.offlineError });
  } finally {
    clearTimeout(timer);
  }
}

export function getAuthorizationHeaders(): Record<string, string> {
  const token = getSessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function readErrorBody(response: Response): Promise<Schemas["ErrorBody"]> {
  // A proxy in front of the server answers with an error page of its own.
  const body = await response.json().catch(() => null);
  return body?.code ? body : { code: "unavailable", message: messages.common.unknownError };
}

/** Throws unless `response` is 2xx. `authorization` is the header that its request carried. */
export async function checkResponse(
  response: Response,
  authorization: string | null | undefined,
): Promise<void> {
  if (response.ok) return;
  const body = await readErrorBody(response);
  // A late 401 for an earlier token must not end the session that replaced it.
  const isCurrentSession = authorization === getAuthorizationHeaders().Authorization;
  // A 401 without the server's code comes from a proxy or a Wi-Fi login page.
  if (body.code === "unauthorized" && isCurrentSession) endSession("expired");
  throw new ApiError(response.status, body);
}

const sessionMiddleware: Middleware = {
  onRequest({ request }) {
    const { Authorization } = getAuthorizationHeaders();
    if (Authorization) request.headers.set("Authorization", Authorization);
  },
  onResponse: ({ request, response }) =>
    checkResponse(response, request.headers.get("Authorization")),
};

/** Every call rejects with an ApiError unless the response is 2xx. */
export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: fetchWithTimeout,
});
api.use(sessionMiddleware);

/** Returns the body of a call: `readData(api.GET("/me"))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

/** Returns the image source of a candidate's photo, which the server shows only with a session. */
export function getPhotoSource(
  photoUrl: string | null | undefined,
): { uri: string; headers: Record<string, string> } | null {
  return photoUrl ? { uri: `${API_URL}${photoUrl}`, headers: getAuthorizationHeaders() } : null;
}
