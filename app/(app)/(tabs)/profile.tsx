import type { ReactElement } from "react";

import { TabScreen, TabTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

export default function ProfileScreen(): ReactElement {
  return (
    <TabScreen>
      <TabTitle title={messages.common.tabs.profile} />
    </TabScreen>
  );
}
