import type { Schemas } from "@/api/types";

import { CONFIG } from "./builders";
import { FakeWebSocket } from "./fake-web-socket";

interface RecordedRequest {
  url: URL;
  headers: Headers;
  /** Parsed, if it is JSON. */
  body: unknown;
}

/** A JSON body, null for 204, or a function that returns one of those or a `Response`. */
type Handler = object | null | ((request: RecordedRequest) => unknown);

const DEFAULT_HANDLERS: Record<string, Handler> = {
  "GET /config": CONFIG,
  "GET /profile-options": { items: [] },
  "GET /elections": {
    items: [],
    nextCursor: null,
    counts: { open: 0, upcoming: 0, closed: 0, awaitingVote: 0 },
  },
  "GET /notifications": { items: [], nextCursor: null, unreadCount: 0 },
  "GET /me/alert-schedule": { items: [] },
  "PUT /devices": null,
  "POST /auth/sign-out": null,
};

let handlers: Record<string, Handler> = {};
let requests: (RecordedRequest & { route: string })[] = [];

function matchesRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/{\w+}/g, "[^/]+")}$`).test(route);
}

/** Adds or replaces handlers, keyed as in `"GET /elections/{id}"`. Other routes answer 404. */
export function mockApi(routeHandlers: Record<string, Handler>) {
  Object.assign(handlers, routeHandlers);
}

export function getRequests(pattern: string): RecordedRequest[] {
  return requests.filter(({ route }) => matchesRoute(pattern, route));
}

export function respondWithError(status: number, body: Schemas["ErrorBody"]) {
  return () => Response.json(body, { status });
}

export function failWithNetworkError(): never {
  throw new TypeError("Network request failed");
}

async function handleRequest(input: RequestInfo | URL, init?: RequestInit) {
  const request = new Request(input, init);
  const url = new URL(request.url);
  const route = `${request.method} ${url.pathname}`;
  const text = await request.text();
  const isJson = request.headers.get("Content-Type") === "application/json";
  const recorded = {
    url,
    headers: request.headers,
    body: isJson && text ? JSON.parse(text) : text,
  };
  requests.push({ ...recorded, route });

  const pattern = Object.keys(handlers).findLast((key) => matchesRoute(key, route));
  if (!pattern) {
    return respondWithError(404, { code: "not_found", message: `No mock for ${route}.` })();
  }
  const handler = handlers[pattern];
  const result = typeof handler === "function" ? await handler(recorded) : handler;
  if (result instanceof Response) {
    return result;
  }
  return result == null ? new Response(null, { status: 204 }) : Response.json(result);
}

export function resetApi() {
  handlers = { ...DEFAULT_HANDLERS };
  requests = [];
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { fetch: handleRequest, WebSocket: FakeWebSocket });
}
