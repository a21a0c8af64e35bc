import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, readData } from "./client";
import type { Schemas } from "./types";

export const profileOptionsQuery = queryOptions({
  queryKey: ["profile-options"],
  queryFn: async () => (await readData(api.GET("/profile-options"))).items,
});

/** Includes archived options. */
export function useProfileOptions(): UseQueryResult<Schemas["ProfileOption"][]> {
  return useQuery(profileOptionsQuery);
}
