import { waitFor } from "@testing-library/react-native";

import { endSession } from "@/store/session";
import { buildUser, services, signInUser } from "@/test";

import { persistCache, restoreCache } from "./cache-persistence";
import { queryClient } from "./query-client";

const QUERY_KEY = ["elections"];

function getStoredCache() {
  return services.storage.getItem("query-cache") ?? "";
}

let stopPersisting: () => void;

beforeEach(async () => {
  signInUser();
  stopPersisting = persistCache();
  queryClient.setQueryData(QUERY_KEY, "cached list");
  await waitFor(() => expect(getStoredCache()).toContain("cached list"));
});

afterEach(() => stopPersisting());

function simulateRestart() {
  stopPersisting();
  queryClient.clear();
}

it("restores the cache for the account that stored it", async () => {
  simulateRestart();

  await restoreCache();

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("cached list");
});

it("restores nothing for another account", async () => {
  simulateRestart();
  signInUser(buildUser({ id: "another-user" }));

  await restoreCache();

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

it("keeps the data of a query whose refetch failed", async () => {
  const queryFn = () => Promise.reject(new Error("Network request failed"));

  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });

  await waitFor(() => expect(getStoredCache()).toContain('"status":"error"'));
  expect(getStoredCache()).toContain("cached list");
});

it("clears the cache when the session ends", async () => {
  endSession("signedOut");

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  await waitFor(() => expect(getStoredCache()).not.toContain("cached list"));
});
