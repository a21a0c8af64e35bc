import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useAuditEvents } from "@/api/audit-events";
import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { List } from "@/components/ui/list";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { useCampusTime } from "@/hooks/use-campus-time";
import { messages } from "@/lib/i18n";

const text = messages.manage;

const TILES: Record<Schemas["AuditAction"], { icon: IconName; tone: Tone }> = {
  electionCreated: { icon: "add-circle", tone: "neutral" },
  electionEdited: { icon: "create", tone: "neutral" },
  electionPublished: { icon: "calendar", tone: "info" },
  electionUnpublished: { icon: "arrow-undo", tone: "warning" },
  electionOpened: { icon: "play", tone: "success" },
  electionClosed: { icon: "stop", tone: "warning" },
  electionCertified: { icon: "shield-checkmark", tone: "success" },
  electionDeleted: { icon: "trash", tone: "danger" },
  electionDuplicated: { icon: "copy", tone: "neutral" },
  updatePosted: { icon: "megaphone", tone: "accent" },
  officerAdded: { icon: "person-add", tone: "info" },
  officerRemoved: { icon: "person-remove", tone: "warning" },
  photoUploaded: { icon: "image", tone: "neutral" },
  optionAdded: { icon: "list", tone: "neutral" },
  optionChanged: { icon: "list", tone: "neutral" },
  optionRemoved: { icon: "list", tone: "warning" },
  roleChanged: { icon: "key", tone: "accent" },
  domainAdded: { icon: "at", tone: "info" },
  domainRemoved: { icon: "at", tone: "warning" },
  rosterImported: { icon: "people", tone: "success" },
  rosterStudentAdded: { icon: "person-add", tone: "success" },
};

function describeSubject({ action, subjectName, detail }: Schemas["AuditEvent"]): string {
  const roleNames: Record<string, string> = messages.admin.roleNames;
  const detailText = action === "roleChanged" && detail ? roleNames[detail] : detail;
  return [subjectName, detailText].filter(Boolean).join(" · ");
}

function EventCard({ event }: Readonly<{ event: Schemas["AuditEvent"] }>): ReactElement {
  const { formatDate, formatTime } = useCampusTime();
  const subject = describeSubject(event);

  return (
    <Card className="flex-row gap-3">
      <IconTile {...TILES[event.action]} size={40} />
      <View accessible className="flex-1">
        <Text weight="semibold">{text.auditActions[event.action]}</Text>
        {subject ? <Text variant="callout">{subject}</Text> : null}
        <Text variant="caption" color="secondary">
          {event.actorName ?? text.automatic} · {formatDate(event.createdAt)},{" "}
          {formatTime(event.createdAt)}
        </Text>
      </View>
    </Card>
  );
}

/** Without `electionId`, shows the administrators' log. */
export function ActivityLog({ electionId }: Readonly<{ electionId?: string }>): ReactElement {
  const query = useAuditEvents(electionId);

  return (
    <Page title={text.activityLog} isScrollable={false}>
      <List
        data={query.data?.pages.flatMap((page) => page.items)}
        renderItem={({ item }) => <EventCard event={item} />}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        pagination={query}
        header={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                icon="list-outline"
                title={text.activityEmptyTitle}
                message={text.activityEmptyMessage}
              />
            }
          />
        }
      />
    </Page>
  );
}
