import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, readData } from "./client";
import type { Schemas } from "./types";

export const historyQuery = queryOptions({
  queryKey: ["history"],
  queryFn: () => readData(api.GET("/me/history")),
});

export function useHistory(): UseQueryResult<Schemas["History"]> {
  return useQuery(historyQuery);
}
