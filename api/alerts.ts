import { queryOptions, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { getServices, type NotificationKind } from "@/services";
import { updateSettings } from "@/store/settings";

import { api, readData } from "./client";
import { electionKeys } from "./elections";
import { meQuery } from "./me";
import { queryClient } from "./query-client";
import type { Schemas } from "./types";

const DEVICE_TOKEN_KEY = "device-token";

export const MUTED_KINDS_MUTATION_KEY = ["muted-kinds"];

export async function fetchAlertSchedule(): Promise<Schemas["PlannedAlert"][]> {
  return (await readData(api.GET("/me/alert-schedule"))).items;
}

export const alertScheduleQuery = queryOptions({
  // Whatever changes an election or who can vote in it invalidates this key too.
  queryKey: [...electionKeys.all, "alert-schedule"],
  queryFn: fetchAlertSchedule,
  // A stored schedule would bring back triggers that the background task has since cancelled.
  meta: { isPersisted: false },
});

export async function registerDevice(): Promise<void> {
  const { storage } = getServices();
  const token = storage.getItem(DEVICE_TOKEN_KEY) ?? randomUUID();
  storage.setItem(DEVICE_TOKEN_KEY, token);
  await api.PUT("/devices", { body: { token, platform: Platform.OS } });
}

/** Applies the muted kinds on this phone at once. After a failure, useAlertSync reverts them. */
export function useSaveMutedKinds(
  onError: (error: Error) => void,
): UseMutationResult<Schemas["NotificationSettings"], Error, NotificationKind[]> {
  return useMutation({
    mutationKey: MUTED_KINDS_MUTATION_KEY,
    // Each request replaces the whole list, so they must reach the server in order.
    scope: { id: "muted-kinds" },
    mutationFn: (mutedKinds) =>
      readData(api.PUT("/me/notification-settings", { body: { mutedKinds } })),
    onMutate: (mutedKinds) => updateSettings({ mutedKinds }),
    onError,
    onSuccess: ({ mutedKinds }) => {
      queryClient.setQueryData(meQuery.queryKey, (user) => user && { ...user, mutedKinds });
      void queryClient.invalidateQueries(alertScheduleQuery);
    },
  });
}
