import type { ReactElement } from "react";

import type { ElectionSummary, Schemas } from "@/api/types";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import type { Tone } from "@/constants/colors";
import { messages } from "@/lib/i18n";

const TYPE_TILES: Record<Schemas["ElectionType"], { icon: IconName; tone: Tone }> = {
  studentGovernment: { icon: "business", tone: "info" },
  classRep: { icon: "school", tone: "accent" },
  clubLeadership: { icon: "people", tone: "accent" },
  department: { icon: "library", tone: "info" },
  residenceHall: { icon: "home", tone: "warning" },
  initiative: { icon: "leaf", tone: "success" },
};

export function ElectionTypeTile({ type }: Readonly<Pick<ElectionSummary, "type">>): ReactElement {
  return <IconTile {...TYPE_TILES[type]} />;
}

const STATUS_BADGES: Record<Schemas["ElectionStatus"], Omit<BadgeProps, "label">> = {
  draft: { tone: "neutral" },
  scheduled: { tone: "accent" },
  open: { tone: "success" },
  closed: { tone: "neutral" },
  certified: { tone: "success", icon: "shield-checkmark" },
};

export function StatusBadge({ status }: Readonly<Pick<ElectionSummary, "status">>): ReactElement {
  return <Badge label={messages.election.statuses[status]} {...STATUS_BADGES[status]} />;
}

/** The user's standing in an election: eligible or not, and whether they voted. */
export function VoterBadges({ election }: Readonly<{ election: ElectionSummary }>): ReactElement {
  return (
    <>
      {election.isEligible ? (
        <Badge label={messages.election.eligible} />
      ) : (
        <Badge label={messages.election.notEligible} tone="neutral" />
      )}
      {election.hasVoted && (
        <Badge label={messages.election.voted} tone="success" icon="checkmark-circle" />
      )}
    </>
  );
}
