import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import { configQuery } from "./config";
import { meQuery } from "./me";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";
import { uploadRoster, type Upload } from "./uploads";

const adminKeys = {
  users: ["admin", "users"],
  domains: ["admin", "domains"],
  roster: ["admin", "roster"],
};

/** An empty `email` lists the officers and administrators. */
export function useUserSearch(email: string): UseQueryResult<Schemas["UserList"]> {
  return useQuery({
    queryKey: [...adminKeys.users, email],
    queryFn: () =>
      readData(api.GET("/admin/users", { params: { query: { email: email || undefined } } })),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useChangeRole(): UseMutationResult<
  Schemas["UserSummary"],
  Error,
  Pick<Schemas["UserSummary"], "id" | "role">
> {
  return useMutation({
    mutationFn: ({ id, role }) =>
      readData(api.PUT("/admin/users/{id}/role", { params: { path: { id } }, body: { role } })),
    onSuccess: () => {
      // An administrator may have changed their own role.
      void queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
      return queryClient.invalidateQueries({ queryKey: adminKeys.users });
    },
  });
}

export function useDomains(): UseQueryResult<Schemas["DomainList"]> {
  return useQuery({
    queryKey: adminKeys.domains,
    queryFn: () => readData(api.GET("/admin/domains")),
  });
}

function refetchDomains(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: configQuery.queryKey });
  return queryClient.invalidateQueries({ queryKey: adminKeys.domains });
}

export function useAddDomain(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (domain) => api.POST("/admin/domains", { body: { domain } }),
    onSuccess: refetchDomains,
  });
}

export function useRemoveDomain(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (domain) => api.DELETE("/admin/domains/{domain}", { params: { path: { domain } } }),
    onSuccess: refetchDomains,
  });
}

export function useRosterStatus(): UseQueryResult<Schemas["RosterStatus"]> {
  return useQuery({
    queryKey: adminKeys.roster,
    queryFn: () => readData(api.GET("/admin/roster")),
  });
}

/** A roster changes profiles, the profile options and who is eligible. */
function refetchRosterDependents(): void {
  void queryClient.invalidateQueries();
}

export function usePreviewRoster(): UseMutationResult<Schemas["RosterImport"], Error, Upload> {
  return useMutation({ mutationFn: (upload) => uploadRoster(upload, true) });
}

export function useImportRoster(): UseMutationResult<Schemas["RosterImport"], Error, Upload> {
  return useMutation({
    mutationFn: (upload) => uploadRoster(upload, false),
    onSuccess: refetchRosterDependents,
  });
}

export function useAddRosterStudent(): UseMutationResult<unknown, Error, Schemas["RosterStudent"]> {
  return useMutation({
    mutationFn: (body) => api.POST("/admin/roster/students", { body }),
    onSuccess: refetchRosterDependents,
  });
}
