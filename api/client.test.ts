import { useConnectionStore } from "@/store/connection";
import { getSessionToken } from "@/store/session";
import {
  buildUser,
  failWithNetworkError,
  getRequests,
  mockApi,
  respondWithError,
  signInUser,
} from "@/test";

import { startSession } from "./auth";
import { api } from "./client";

const respondUnauthorized = respondWithError(401, { code: "unauthorized", message: "Sign in." });

beforeEach(() => signInUser());

it("sends the session token as a bearer header", async () => {
  await api.GET("/me");

  expect(getRequests("GET /me")[0].headers.get("Authorization")).toBe("Bearer test-token");
});

it("rejects with the server's error body", async () => {
  const body = { code: "forbidden", message: "Officers only." };
  mockApi({ "GET /me": respondWithError(403, body) });

  await expect(api.GET("/me")).rejects.toMatchObject({ status: 403, body });
});

it("hides a proxy's error page behind a general message", async () => {
  mockApi({ "GET /me": () => new Response("<h1>Bad Gateway</h1>", { status: 502 }) });

  await expect(api.GET("/me")).rejects.toThrow("Something went wrong. Please try again.");
});

it("marks the server unreachable when a request fails", async () => {
  mockApi({ "GET /me": failWithNetworkError });

  await api.GET("/me").catch(() => {});

  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

it("rejects with the code offline when a read times out", async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));

  const error = api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(8000);

  expect(await error).toMatchObject({ body: { code: "offline" } });
});

function respondWithBody(readText: () => Promise<string>) {
  const response = Response.json({});
  response.text = readText;
  globalThis.fetch = async () => response;
}

it("rejects with the code offline when the body stalls after the headers", async () => {
  jest.useFakeTimers();
  respondWithBody(() => new Promise(() => {}));

  const error = api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await error).toMatchObject({ body: { code: "offline" } });
});

it("rejects with the code offline when the connection drops during the body", async () => {
  respondWithBody(async () => failWithNetworkError());

  await expect(api.GET("/me")).rejects.toMatchObject({ body: { code: "offline" } });
});

it("ends the session on a 401", async () => {
  mockApi({ "GET /me": respondUnauthorized });

  await api.GET("/me").catch(() => {});

  expect(getSessionToken()).toBeUndefined();
});

it("keeps a new session when a 401 arrives for the previous token", async () => {
  mockApi({
    "GET /me": () => {
      startSession({ token: "new-token", user: buildUser() });
      return respondUnauthorized();
    },
  });

  await api.GET("/me").catch(() => {});

  expect(getSessionToken()).toBe("new-token");
});
