import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Page } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

export default function NotFoundScreen(): ReactElement {
  return (
    <Page>
      <EmptyState
        icon="compass-outline"
        title={messages.common.notFoundTitle}
        message={messages.common.notFoundMessage}
        action={{ label: messages.common.goToElections, onPress: () => router.dismissTo("/") }}
      />
    </Page>
  );
}
