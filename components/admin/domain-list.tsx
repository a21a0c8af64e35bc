import type { ReactElement } from "react";
import { z } from "zod";

import { useAddDomain, useDomains, useRemoveDomain } from "@/api/admin";
import { AddForm } from "@/components/manage/add-form";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { useSheet } from "@/hooks/use-sheet";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const text = messages.admin;

const domainSchema = z.string().trim().min(1, text.domainRequired);

export function DomainList(): ReactElement {
  const query = useDomains();
  const addition = useAddDomain();
  const removal = useRemoveDomain();
  const sheet = useSheet<string>();

  async function addDomain(domain: string): Promise<void> {
    await addition.mutateAsync(domain);
    showToast(text.domainAdded);
  }

  function askToRemove(domain: string): void {
    removal.reset();
    sheet.open(domain);
  }

  return (
    <Page onRefresh={query.refetch}>
      <PageTitle title={text.domains} subtitle={text.domainsSubtitle} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {({ items }) => (
          <RowGroup footnote={items.length === 1 ? text.lastDomainNote : undefined}>
            {items.map(({ domain }) => (
              <Row
                key={domain}
                icon="at"
                tint="blue"
                label={domain}
                trailing={
                  items.length > 1 && (
                    <IconButton
                      icon="remove-circle-outline"
                      color="danger"
                      label={messages.manage.removeLabel(domain)}
                      onPress={() => askToRemove(domain)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <AddForm
        label={text.newDomain}
        hint={text.domainHint}
        keyboardType="url"
        schema={domainSchema}
        onAdd={addDomain}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => sheet.subject && removal.mutate(sheet.subject, { onSuccess: sheet.close })}
        title={text.removeDomainTitle}
        message={text.removeDomainMessage(sheet.subject ?? "")}
        confirmLabel={messages.manage.remove}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
      />
    </Page>
  );
}
