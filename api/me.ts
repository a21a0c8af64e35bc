import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useIsOffline } from "@/store/connection";
import { useIsSignedIn } from "@/store/session";

import { api, readData } from "./client";
import { electionKeys } from "./elections";
import { queryClient } from "./query-client";
import type { Schemas, User } from "./types";

export const meQuery = queryOptions({
  queryKey: ["me"],
  queryFn: () => readData(api.GET("/me")),
});

export function useMe(): UseQueryResult<User> {
  return useQuery({ ...meQuery, enabled: useIsSignedIn() });
}

/** Polls the user, so that the app notices a changed role and a server that is reachable again. */
export function usePolledMe(): UseQueryResult<User> {
  const refetchInterval = useIsOffline() ? 10_000 : 60_000;
  return useQuery({ ...meQuery, enabled: useIsSignedIn(), refetchInterval });
}

export function canManageElections(user: User | undefined): boolean {
  return user?.role === "officer" || user?.role === "admin";
}

export function useSaveProfile(): UseMutationResult<User, Error, Schemas["ProfileInput"]> {
  return useMutation({
    mutationFn: (body) => readData(api.PUT("/me", { body })),
    onSuccess: (user) => {
      queryClient.setQueryData(meQuery.queryKey, user);
      // Eligibility for upcoming elections follows the profile.
      void queryClient.invalidateQueries({ queryKey: electionKeys.all });
    },
  });
}
