import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Election, Schemas } from "@/api/types";
import { Row, RowGroup } from "@/components/ui/row";
import type { ConfirmedAction } from "@/hooks/use-election-actions";
import { isClosed } from "@/lib/election";
import { formatNumber } from "@/lib/format";
import { messages } from "@/lib/i18n";

const text = messages.manage;

/** The actions that take an election back or end it. At most one applies. */
const SETBACK_ROWS = [
  { action: "unpublish", icon: "arrow-undo", tint: "gray", isDestructive: false },
  { action: "close", icon: "stop", tint: "red", isDestructive: true },
  { action: "delete", icon: "trash", tint: "red", isDestructive: true },
] as const;

interface ActionRowsProps {
  election: Election;
  management: Schemas["ElectionManagement"];
  onAsk: (action: ConfirmedAction) => void;
}

export function ActionRows({
  election,
  management: { actions, officers },
  onAsk,
}: Readonly<ActionRowsProps>): ReactElement {
  const { id, turnout } = election;
  const hasTally = isClosed(election) || (turnout && election.resultsVisibility === "live");
  const coOfficerCount = officers.filter(({ isOwner }) => !isOwner).length;

  return (
    <>
      <RowGroup>
        {actions.includes("edit") && (
          <Row
            icon="create"
            tint="blue"
            label={text.edit}
            onPress={() => router.push(`/manage/elections/${id}/edit`)}
          />
        )}
        {hasTally && (
          <Row
            icon="trophy"
            tint="orange"
            label={text.results}
            onPress={() => router.push(`/elections/${id}/results`)}
          />
        )}
        {actions.includes("postUpdate") && (
          <Row
            icon="megaphone"
            tint="blue"
            label={text.postUpdate}
            onPress={() => router.push(`/manage/elections/${id}/update`)}
          />
        )}
        <Row
          icon="eye"
          tint="indigo"
          label={text.previewBallot}
          onPress={() => router.push(`/manage/elections/${id}/preview`)}
        />
        {turnout && (
          <Row
            icon="people"
            tint="green"
            label={text.turnoutByGroup}
            onPress={() => router.push(`/elections/${id}/turnout`)}
          />
        )}
        {actions.includes("manageOfficers") && (
          <Row
            icon="person-add"
            tint="purple"
            label={text.officers}
            value={coOfficerCount > 0 ? formatNumber(coOfficerCount) : undefined}
            onPress={() => router.push(`/manage/elections/${id}/officers`)}
          />
        )}
        <Row
          icon="list"
          tint="gray"
          label={text.activityLog}
          onPress={() => router.push(`/manage/elections/${id}/activity`)}
        />
      </RowGroup>
      {SETBACK_ROWS.filter(({ action }) => actions.includes(action)).map(({ action, ...row }) => (
        <RowGroup key={action}>
          <Row
            {...row}
            label={text.actions[action].label}
            hasChevron={false}
            onPress={() => onAsk(action)}
          />
        </RowGroup>
      ))}
    </>
  );
}
