import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unlockApp } from "@/store/lock";
import { endSession, useSessionStore, type SessionEndReason } from "@/store/session";

import { api, getAuthorizationHeaders, readData } from "./client";
import { meQuery } from "./me";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";

export function startSession({ token, user }: Schemas["Session"]): void {
  // The route guards read the user as soon as the session exists.
  queryClient.setQueryData(meQuery.queryKey, user);
  unlockApp();
  useSessionStore.setState({ session: { token, userId: user.id }, endReason: null });
}

/** Ends the session on this phone at once, and on the server if it is reachable. */
export async function signOut(reason: SessionEndReason = "signedOut"): Promise<void> {
  const headers = getAuthorizationHeaders();
  endSession(reason);
  // The token is erased either way, and an unrevoked session expires on its own.
  await api.POST("/auth/sign-out", { headers }).catch(() => undefined);
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/me"),
    onSuccess: () => {
      endSession("signedOut");
      onDeleted();
    },
  });
}

export function useRequestSignInCode(): UseMutationResult<Schemas["CodeSent"], Error, string> {
  return useMutation({
    mutationFn: (email) => readData(api.POST("/auth/code", { body: { email } })),
  });
}

export function useVerifySignInCode(
  email: string,
): UseMutationResult<Schemas["Session"], Error, string> {
  return useMutation({
    mutationFn: (code) => readData(api.POST("/auth/verify", { body: { email, code } })),
    onSuccess: startSession,
  });
}

export function requestConfirmationCode(): Promise<Schemas["CodeSent"]> {
  return readData(api.POST("/confirmation/code"));
}

export async function verifyConfirmationCode(code: string): Promise<void> {
  await api.POST("/confirmation/verify", { body: { code } });
}
