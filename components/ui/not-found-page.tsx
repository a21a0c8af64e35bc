import { router } from "expo-router";
import type { ReactElement } from "react";

import { messages } from "@/lib/i18n";

import { EmptyState } from "./empty-state";
import { Page } from "./screen";

export function NotFoundPage(): ReactElement {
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
