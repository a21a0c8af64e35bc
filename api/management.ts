import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { api, readData } from "./client";
import { electionKeys } from "./elections";
import { queryClient } from "./query-client";
import type { Election, Schemas } from "./types";

export type StatusAction = "publish" | "unpublish" | "open" | "close" | "certify";

interface EditableElection {
  election: Election;
  memberEmails: string[];
}

function createIdParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

function refetchElections(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: electionKeys.all });
}

function cacheElection(election: Election): void {
  queryClient.setQueryData(electionKeys.detail(election.id), election);
  void refetchElections();
}

function fetchElection(id: string): Promise<Election> {
  return readData(api.GET("/elections/{id}", createIdParams(id)));
}

function fetchManagement(id: string): Promise<Schemas["ElectionManagement"]> {
  return readData(api.GET("/elections/{id}/management", createIdParams(id)));
}

/** The election is read first, so that a save between the two reads makes its `version` stale. */
async function fetchEditableElection(id: string): Promise<EditableElection> {
  const election = await fetchElection(id);
  const { memberEmails } = await fetchManagement(id);
  return { election, memberEmails };
}

export function useManagedElections(): UseInfiniteQueryResult<
  InfiniteData<Schemas["ManagedElectionPage"]>
> {
  return useInfiniteQuery({
    queryKey: [...electionKeys.lists, "managed"],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/manage/elections", { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The key holds the status and version, so that the actions follow a live change of either. */
export function useManagement({
  id,
  status,
  version,
}: Election): UseQueryResult<Schemas["ElectionManagement"]> {
  return useQuery({
    queryKey: [...electionKeys.all, "management", id, status, version],
    queryFn: () => fetchManagement(id),
    placeholderData: keepPreviousData,
    // A member list holds other students' addresses.
    meta: { isPersisted: false },
  });
}

/** Never served from the cache: edits to an old version could not be saved. */
export function useEditableElection(id: string): UseQueryResult<EditableElection> {
  return useQuery({
    queryKey: ["editable-election", id],
    queryFn: () => fetchEditableElection(id),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useEligibilityCount(
  body: Schemas["EligibilityInput"],
): UseQueryResult<Schemas["EligibilityCount"]> {
  return useQuery({
    queryKey: ["eligibility-count", body],
    queryFn: () => readData(api.POST("/manage/eligibility-count", { body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export async function createElection(body: Schemas["ElectionInput"]): Promise<Election> {
  const election = await readData(api.POST("/elections", { body: { ...body, version: null } }));
  cacheElection(election);
  return election;
}

/** Rejects with `stale_version` when `body.version` is not the stored one. */
export async function updateElection(
  id: string,
  body: Schemas["ElectionInput"],
): Promise<Election> {
  const election = await readData(api.PUT("/elections/{id}", { ...createIdParams(id), body }));
  cacheElection(election);
  return election;
}

/** Saves over whichever version is stored now. */
export async function replaceElection(
  id: string,
  body: Schemas["ElectionInput"],
): Promise<Election> {
  const { version } = await fetchElection(id);
  return updateElection(id, { ...body, version });
}

export function useChangeStatus(id: string): UseMutationResult<Election, Error, StatusAction> {
  return useMutation({
    mutationFn: (action) => readData(api.POST(`/elections/{id}/${action}`, createIdParams(id))),
    onSuccess: cacheElection,
    // The refusal may be due to a change that this phone has not seen yet.
    onError: () => void refetchElections(),
  });
}

export function useDuplicateElection(id: string): UseMutationResult<Election, Error, void> {
  return useMutation({
    mutationFn: () => readData(api.POST("/elections/{id}/duplicate", createIdParams(id))),
    onSuccess: cacheElection,
  });
}

export function useDeleteElection(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/elections/{id}", createIdParams(id)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: electionKeys.lists }),
  });
}

export function usePostUpdate(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (body) =>
      api.POST("/elections/{id}/updates", { ...createIdParams(id), body: { body } }),
    onSuccess: () => void refetchElections(),
  });
}

export function useAddOfficer(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) =>
      api.POST("/elections/{id}/officers", { ...createIdParams(id), body: { email } }),
    onSuccess: refetchElections,
  });
}

export function useRemoveOfficer(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) =>
      api.DELETE("/elections/{id}/officers/{userId}", { params: { path: { id, userId } } }),
    // Not awaited: an officer who removed themselves must leave the page before it is refused.
    onSuccess: () => void refetchElections(),
  });
}
