import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { Row, RowGroup } from "@/components/ui/row";
import { messages } from "@/lib/i18n";
import { useOfficerEditStore } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

const text = messages.manage;

/** Leads back to the edits that a restart or an expired session interrupted. */
export function UnsavedElections(): ReactElement | null {
  const userId = useUserId();
  const entries = useOfficerEditStore((state) => state.entries).filter(
    (entry) => entry.userId === userId && entry.election,
  );
  if (entries.length === 0) return null;

  return (
    <RowGroup title={text.unsavedChanges}>
      {entries.map(({ electionId, election }) => (
        <Row
          key={electionId}
          leading={<IconTile icon="create" tone="warning" size={40} />}
          label={election?.title.trim() || text.untitledElection}
          description={text.continueEditing}
          isEmphasized
          onPress={() => router.push(`/manage/elections/${electionId}/edit`)}
        />
      ))}
    </RowGroup>
  );
}
