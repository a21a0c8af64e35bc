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
const BODY_TIMEOUT_MS = 20_000;

/** An abort is not enough: on Android, reading the body of an aborted response never settles. */
function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms.`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a copy of `response` whose whole body has arrived. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's Response decodes bytes as Latin-1, so JSON is handed to it as text.
  const isJson = headers.get("Content-Type")?.includes("json");
  return new Response(await (isJson ? response.text() : response.arrayBuffer()), {
    status,
    headers,
  });
}

/** Rejects with the code `offline` when the headers or the body do not arrive in time. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutMs = request.method === "GET" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const controller = new AbortController();
  try {
    const response = await waitWithTimeout(
      fetch(request, { signal: controller.signal }),
      timeoutMs,
    );
    const bufferedResponse = await waitWithTimeout(bufferResponse(response), BODY_TIMEOUT_MS);
    useConnectionStore.setState({ isServerReachable: true });
    return bufferedResponse;
  } catch {
    controller.abort();
    useConnectionStore.setState({ isServerReachable: false });
    throw new ApiError(0, { code: "offline", message: messages.common.offlineError });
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
