import type { ReactElement } from "react";

import { ManagedElectionList } from "@/components/manage/managed-election-list";
import { TabScreen } from "@/components/ui/screen";

export default function ManageScreen(): ReactElement {
  return (
    <TabScreen isScrollable={false}>
      <ManagedElectionList />
    </TabScreen>
  );
}
