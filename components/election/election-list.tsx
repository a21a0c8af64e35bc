import { useState, type ReactElement } from "react";

import { useElections, type Segment } from "@/api/elections";
import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { TabTitle } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { messages } from "@/lib/i18n";

import { ElectionCard } from "./election-card";

const SEGMENTS: readonly Segment[] = ["open", "upcoming", "closed"];

function getSubtitle(counts: Schemas["SegmentCounts"] | undefined): string {
  if (!counts) return messages.election.listSubtitle;
  return counts.awaitingVote > 0
    ? messages.election.awaitingVote(counts.awaitingVote)
    : messages.election.nothingToVoteOn;
}

export function ElectionList(): ReactElement {
  const [segment, setSegment] = useState<Segment>("open");
  const query = useElections(segment);
  // Keeps the counts on screen while another segment loads.
  const openQuery = useElections("open");
  const counts = (query.data ?? openQuery.data)?.pages[0]?.counts;

  return (
    <List
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(election) => election.id}
      renderItem={({ item }) => <ElectionCard election={item} />}
      onRefresh={query.refetch}
      pagination={query}
      header={
        <>
          <TabTitle title={messages.common.tabs.elections} subtitle={getSubtitle(counts)} />
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          <SegmentedControl
            label={messages.election.segmentsLabel}
            segments={SEGMENTS.map((value) => ({
              value,
              label: messages.election.segments[value],
              count: counts?.[value],
            }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
      empty={
        <QueryState
          query={query}
          empty={
            <EmptyState
              icon="file-tray-outline"
              title={messages.election.emptyTitle}
              message={messages.election.emptyMessages[segment]}
            />
          }
        />
      }
    />
  );
}
