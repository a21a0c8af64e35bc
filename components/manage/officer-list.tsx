import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAddOfficer, useManagement, useRemoveOfficer } from "@/api/management";
import { useMe } from "@/api/me";
import type { Election, Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { useSheet } from "@/hooks/use-sheet";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { emailSchema } from "@/lib/text-schema";

import { AddForm } from "./add-form";

type Officer = Schemas["ElectionOfficer"];

const text = messages.manage;

function getOfficerName({ displayName, email }: Officer): string {
  return displayName ?? email ?? text.deletedAccount;
}

export function OfficerList({ election }: Readonly<{ election: Election }>): ReactElement {
  const query = useManagement(election);
  const user = useMe().data;
  const addition = useAddOfficer(election.id);
  const removal = useRemoveOfficer(election.id);
  const sheet = useSheet<Officer>();

  async function addOfficer(email: string): Promise<void> {
    await addition.mutateAsync(email);
    showToast(text.officerAdded);
  }

  function removeOfficer({ id }: Officer): void {
    removal.mutate(id, {
      onSuccess: () => {
        sheet.close();
        if (id === user?.id && user.role !== "admin") router.dismissTo("/manage");
      },
    });
  }

  function renderOfficer(officer: Officer): ReactElement {
    const name = getOfficerName(officer);
    return (
      <Row
        key={officer.id}
        leading={<Avatar name={name} size={40} />}
        label={name}
        description={officer.displayName ? (officer.email ?? undefined) : undefined}
        isEmphasized
        value={officer.isOwner ? text.owner : undefined}
        trailing={
          !officer.isOwner && (
            <IconButton
              icon="remove-circle-outline"
              color="danger"
              label={text.removeLabel(name)}
              onPress={() => {
                removal.reset();
                sheet.open(officer);
              }}
            />
          )
        }
      />
    );
  }

  return (
    <Page title={text.officers} onRefresh={query.refetch}>
      <OfflineBanner />
      <PageTitle title={election.title} subtitle={text.officersSubtitle} />
      <QueryState query={query}>
        {({ officers }) => <RowGroup>{officers.map(renderOfficer)}</RowGroup>}
      </QueryState>
      <AddForm
        label={text.officerEmail}
        hint={text.officerEmailHint}
        keyboardType="email-address"
        schema={emailSchema}
        onAdd={addOfficer}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => sheet.subject && removeOfficer(sheet.subject)}
        title={text.removeOfficerTitle}
        message={sheet.subject ? text.removeOfficerMessage(getOfficerName(sheet.subject)) : ""}
        confirmLabel={text.remove}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
      />
    </Page>
  );
}
