import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { canManageElections, useMe } from "@/api/me";

interface RoleGuardProps {
  /** An administrator passes either. */
  minimumRole: "officer" | "admin";
  children: ReactElement;
}

/** Leaves pages that the user's role no longer allows. The server refuses their requests anyway. */
export function RoleGuard({ minimumRole, children }: Readonly<RoleGuardProps>): ReactElement {
  const user = useMe().data;
  const isAllowed = minimumRole === "admin" ? user?.role === "admin" : canManageElections(user);
  return user && !isAllowed ? <Redirect href="/" /> : children;
}
