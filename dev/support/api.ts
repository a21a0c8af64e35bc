import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "@/api/schema";

import type { Inbox } from "./inbox";

export type Schemas = components["schemas"];
export type ApiClient = Client<paths>;

/** A signed-in user, with a client that sends their token. */
export interface Account {
  token: string;
  user: Schemas["User"];
  api: ApiClient;
}

function createApiClient(baseUrl: string, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Signs in with the mailed code, and saves `profile` if one is given. */
export async function signIn(
  campus: { apiUrl: string; inbox: Inbox },
  email: string,
  profile?: Schemas["ProfileInput"],
): Promise<Account> {
  const anonymousApi = createApiClient(campus.apiUrl);
  const sent = await getData(anonymousApi.POST("/auth/code", { body: { email } }));
  const code = await campus.inbox.takeCode(sent.email);
  const session = await getData(anonymousApi.POST("/auth/verify", { body: { email, code } }));

  const api = createApiClient(campus.apiUrl, session.token);
  const user = profile ? await getData(api.PUT("/me", { body: profile })) : session.user;
  return { token: session.token, user, api };
}

export function createIdParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}
