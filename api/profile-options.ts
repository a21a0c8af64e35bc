import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";

const profileOptionsQuery = queryOptions({
  queryKey: ["profile-options"],
  queryFn: async () => (await readData(api.GET("/profile-options"))).items,
});

/** Includes archived options. */
export function useProfileOptions(): UseQueryResult<Schemas["ProfileOption"][]> {
  return useQuery(profileOptionsQuery);
}

function refetchOptions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: profileOptionsQuery.queryKey });
}

export function useAddOption(): UseMutationResult<unknown, Error, Schemas["ProfileOptionInput"]> {
  return useMutation({
    mutationFn: (body) => api.POST("/profile-options", { body }),
    onSuccess: refetchOptions,
  });
}

export function useChangeOption(
  id: string,
): UseMutationResult<unknown, Error, Schemas["ProfileOptionChange"]> {
  return useMutation({
    mutationFn: (body) => api.PUT("/profile-options/{id}", { params: { path: { id } }, body }),
    // A new name also shows in profiles and in the filters of elections.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useRemoveOption(
  id: string,
): UseMutationResult<Schemas["ProfileOptionRemoval"], Error, void> {
  return useMutation({
    mutationFn: () => readData(api.DELETE("/profile-options/{id}", { params: { path: { id } } })),
    onSuccess: refetchOptions,
  });
}
