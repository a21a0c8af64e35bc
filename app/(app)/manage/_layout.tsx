import type { ReactElement } from "react";

import { RoleGuard } from "@/components/manage/role-guard";

export default function ManageLayout(): ReactElement {
  return <RoleGuard roles={["officer", "admin"]} />;
}
