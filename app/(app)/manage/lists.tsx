import type { ReactElement } from "react";

import { CampusLists } from "@/components/manage/campus-lists";
import { RoleGuard } from "@/components/manage/role-guard";

export default function CampusListsScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="officer">
      <CampusLists />
    </RoleGuard>
  );
}
