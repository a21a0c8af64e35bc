import type { ReactElement } from "react";

import { ElectionList } from "@/components/election/election-list";
import { TabScreen } from "@/components/ui/screen";
import { useDraftCleanup } from "@/hooks/use-ballot-draft";

export default function ElectionsScreen(): ReactElement {
  useDraftCleanup();

  return (
    <TabScreen isScrollable={false}>
      <ElectionList />
    </TabScreen>
  );
}
