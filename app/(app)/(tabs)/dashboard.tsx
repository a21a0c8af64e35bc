import type { ReactElement } from "react";

import { TabScreen, TabTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

export default function DashboardScreen(): ReactElement {
  return (
    <TabScreen>
      <TabTitle title={messages.common.tabs.dashboard} />
    </TabScreen>
  );
}
