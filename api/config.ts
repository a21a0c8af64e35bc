import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, readData } from "./client";
import type { Schemas } from "./types";

export const configQuery = queryOptions({
  queryKey: ["config"],
  queryFn: () => readData(api.GET("/config")),
  staleTime: 5 * 60_000,
});

export function useConfig(): UseQueryResult<Schemas["CampusConfig"]> {
  return useQuery(configQuery);
}
