import { modelName } from "expo-device";
import type { ReactElement } from "react";

import { getErrorMessage } from "@/api/errors";
import { useAddPasskey, usePasskeys } from "@/api/passkeys";
import { PasskeyList } from "@/components/account/passkey-list";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Page, PageTitle } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";

const text = messages.account.passkeys;

function AddPasskeyButton(): ReactElement {
  const addPasskey = useAddPasskey();

  function registerPasskey(): void {
    addPasskey.mutate(modelName ?? text.defaultName, {
      onSuccess: (passkey) => passkey && showToast(text.added),
      onError: (error) => showToast(getErrorMessage(error, text.addFailed), "error"),
    });
  }

  return (
    <Button
      icon="add"
      label={text.add}
      isLoading={addPasskey.isPending}
      onPress={registerPasskey}
    />
  );
}

export default function PasskeysScreen(): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const query = usePasskeys();

  return (
    <Page onRefresh={query.refetch} footer={isSupported && <AddPasskeyButton />}>
      <PageTitle title={text.title} subtitle={text.intro} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {!isSupported && <Banner icon="information-circle-outline" message={text.unsupported} />}
      <QueryState
        query={query}
        skeleton={<SkeletonCards count={1} />}
        isEmpty={(passkeys) => passkeys.length === 0}
        empty={
          <EmptyState
            icon="key-outline"
            title={text.emptyTitle}
            message={isSupported ? text.emptyMessage : undefined}
          />
        }
      >
        {(passkeys) => <PasskeyList passkeys={passkeys} />}
      </QueryState>
    </Page>
  );
}
