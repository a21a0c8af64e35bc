import { useState, type ReactElement } from "react";

import { useConfig } from "@/api/config";
import { useAddOption, useProfileOptions } from "@/api/profile-options";
import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSheet } from "@/hooks/use-sheet";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { createOptionSchema } from "@/lib/text-schema";

import { AddForm } from "./add-form";
import { OptionSheet } from "./option-sheet";

type Option = Schemas["ProfileOption"];

const text = messages.manage;

const SEGMENTS = (["classYear", "department", "residenceHall"] as const).map((kind) => ({
  value: kind,
  label: text.lists[kind].segment,
}));

export function CampusLists(): ReactElement {
  const query = useProfileOptions();
  const addition = useAddOption();
  const sheet = useSheet<Option>();
  const [kind, setKind] = useState<Schemas["OptionKind"]>("classYear");
  const schema = createOptionSchema(kind, useConfig().data?.limits.optionValue ?? Infinity);
  const options = query.data?.filter((option) => option.kind === kind) ?? [];

  async function addOption(value: string): Promise<void> {
    await addition.mutateAsync({ kind, value });
    announceMessage(text.optionAdded(value));
  }

  function renderGroup(isArchived: boolean): ReactElement | null {
    const group = options.filter((option) => option.isArchived === isArchived);
    if (group.length === 0) return null;
    return (
      <RowGroup
        title={isArchived ? text.archived : text.inUse}
        footnote={isArchived ? text.archivedNote : undefined}
      >
        {group.map((option) => (
          <Row key={option.id} label={option.value} onPress={() => sheet.open(option)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Page onRefresh={query.refetch}>
      <PageTitle title={text.listsTitle} subtitle={text.listsSubtitle} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <SegmentedControl
        label={text.listsLabel}
        segments={SEGMENTS}
        value={kind}
        onChange={setKind}
      />
      <AddForm
        key={kind}
        label={text.lists[kind].field}
        keyboardType={kind === "classYear" ? "number-pad" : undefined}
        schema={schema}
        onAdd={addOption}
      />
      <QueryState
        query={query}
        isEmpty={() => options.length === 0}
        empty={
          <EmptyState
            icon="list-outline"
            title={text.lists[kind].empty}
            message={text.listEmptyMessage}
          />
        }
      >
        {() => (
          <>
            {renderGroup(false)}
            {renderGroup(true)}
          </>
        )}
      </QueryState>
      <OptionSheet sheet={sheet} schema={schema} />
    </Page>
  );
}
