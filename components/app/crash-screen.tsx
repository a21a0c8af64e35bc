import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { queryClient } from "@/api/query-client";
import { EmptyState } from "@/components/ui/empty-state";
import { Page } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";

export function CrashScreen({ error, retry }: Readonly<ErrorBoundaryProps>): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  function returnToElections(): void {
    // The cached response that a screen failed on would make it fail again.
    queryClient.removeQueries({ type: "inactive" });
    router.replace("/");
    void retry();
  }

  return (
    <Page leading="none">
      <View className="grow justify-center pb-12">
        <EmptyState
          icon="warning-outline"
          title={messages.account.crash.title}
          message={messages.account.crash.message}
          action={{ label: messages.common.goToElections, onPress: returnToElections }}
        />
      </View>
    </Page>
  );
}
