import { render } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";

import { startSession } from "@/api/auth";
import { configQuery } from "@/api/config";
import { queryClient } from "@/api/query-client";
import type { Schemas } from "@/api/types";
import { AppProviders } from "@/components/app/app-providers";
import { ServicesContext } from "@/services/context";

import { buildUser, CONFIG } from "./builders";
import { mockApi } from "./mock-api";
import { services } from "./services";

interface RenderOptions {
  /** The default is a student. With null, nobody is signed in. */
  user?: Schemas["User"] | null;
}

// A cached query's timer would keep the process alive, so the client's lifetime is the test's.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});
beforeEach(() => queryClient.clear());

export function signInUser(user = buildUser()) {
  mockApi({ "GET /me": user });
  startSession({ token: "test-token", user });
}

function ServicesProvider({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Also serves as the `wrapper` of `renderHook`. */
export function TestProviders({ children }: { children: ReactNode }) {
  return (
    <ServicesProvider>
      <AppProviders>{children}</AppProviders>
    </ServicesProvider>
  );
}

/** Renders one component, without a router. */
export function renderWithProviders(ui: ReactElement, { user = buildUser() }: RenderOptions = {}) {
  queryClient.setQueryData(configQuery.queryKey, CONFIG);
  if (user) signInUser(user);
  return render(ui, { wrapper: TestProviders });
}

/** Renders the app's real routes at `initialUrl`. The router turns on Jest's fake timers. */
export function renderApp(initialUrl = "/", { user = buildUser() }: RenderOptions = {}) {
  if (user) signInUser(user);
  return renderRouter("./app", { initialUrl, wrapper: ServicesProvider });
}
