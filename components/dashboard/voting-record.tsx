import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { CollapsibleRows } from "@/components/election/collapsible-rows";
import { Note } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { messages } from "@/lib/i18n";

import { HistoryRow } from "./history-row";
import { InsightCards } from "./insight-cards";
import { ParticipationCard } from "./participation-card";

const text = messages.dashboard;

const COLLAPSED_HISTORY_COUNT = 10;

export function VotingRecord({ history }: Readonly<{ history: Schemas["History"] }>): ReactElement {
  return (
    <>
      {history.votedCount + history.missedCount > 0 && <ParticipationCard history={history} />}
      {history.items.length > 0 ? (
        <>
          <InsightCards history={history} />
          <CollapsibleRows
            title={text.history}
            items={history.items}
            collapsedCount={COLLAPSED_HISTORY_COUNT}
            renderRow={(item) => <HistoryRow key={item.electionId} item={item} />}
          />
          <Note icon="lock-closed-outline" text={text.receiptNote} />
        </>
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={text.emptyTitle}
          message={text.emptyMessage}
          action={{ label: text.seeElections, onPress: () => router.navigate("/") }}
        />
      )}
    </>
  );
}

export function VotingRecordSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-34" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-26 flex-1" />
        <SkeletonBlock className="h-26 flex-1" />
      </View>
      <SkeletonBlock className="h-56" />
    </Skeleton>
  );
}
