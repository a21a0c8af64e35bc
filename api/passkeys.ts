import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getServices, type WebAuthnJson } from "@/services";

import { startSession } from "./auth";
import { api, readData } from "./client";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";

export type Passkey = Schemas["Passkey"];

const passkeysQuery = queryOptions({
  queryKey: ["passkeys"],
  queryFn: async () => (await readData(api.GET("/me/passkeys"))).items,
});

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery(passkeysQuery);
}

/** Returns null when the user cancels the system's prompt. */
async function addPasskey(name: string): Promise<Passkey | null> {
  const { challengeId, options } = await readData(api.POST("/me/passkeys/challenge"));
  const credential = await getServices().passkeys.createCredential(options as WebAuthnJson);
  if (!credential) return null;
  return readData(api.POST("/me/passkeys", { body: { challengeId, credential, name } }));
}

export function useAddPasskey(): UseMutationResult<Passkey | null, Error, string> {
  return useMutation({
    mutationFn: addPasskey,
    onSuccess: () => queryClient.invalidateQueries(passkeysQuery),
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.DELETE("/me/passkeys/{id}", { params: { path: { id } } }),
    onSuccess: () => void queryClient.invalidateQueries(passkeysQuery),
  });
}

async function signInWithPasskey(): Promise<void> {
  const { challengeId, options } = await readData(api.POST("/auth/passkey/challenge"));
  const credential = await getServices().passkeys.getCredential(options as WebAuthnJson);
  if (!credential) return;
  const body = { challengeId, credential };
  startSession(await readData(api.POST("/auth/passkey/verify", { body })));
}

export function useSignInWithPasskey(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signInWithPasskey });
}
