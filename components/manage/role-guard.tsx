import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";

import { useMe } from "@/api/me";
import type { User } from "@/api/types";

/** Leaves pages that the user's role no longer allows. The server refuses their requests anyway. */
export function RoleGuard({ roles }: Readonly<{ roles: readonly User["role"][] }>): ReactElement {
  const role = useMe().data?.role;
  if (role && !roles.includes(role)) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
