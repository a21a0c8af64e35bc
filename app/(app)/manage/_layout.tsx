import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { RoleGuard } from "@/components/manage/role-guard";

export default function ManageLayout(): ReactElement {
  return (
    <RoleGuard minimumRole="officer">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
