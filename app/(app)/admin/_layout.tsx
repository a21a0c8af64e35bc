import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { RoleGuard } from "@/components/manage/role-guard";

export default function AdminLayout(): ReactElement {
  return (
    <RoleGuard minimumRole="admin">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
