import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { useTurnoutBreakdown } from "@/api/results";
import type { Election, Schemas } from "@/api/types";
import { CollapsibleRows } from "@/components/election/collapsible-rows";
import { Note } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { ProgressBar } from "@/components/ui/progress";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { formatNumber, formatPercent } from "@/lib/format";
import { messages } from "@/lib/i18n";
import { findBusiestHour } from "@/lib/results/turnout-series";

import { ResultsSkeleton } from "./results-skeleton";
import { TurnoutChart } from "./turnout-chart";
import { TurnoutSummary } from "./turnout-summary";

const text = messages.turnout;

const DIMENSIONS = ["byClassYear", "byDepartment", "byHall"] as const;
const COLLAPSED_GROUP_COUNT = 6;

type Dimension = (typeof DIMENSIONS)[number];
type Group = Schemas["GroupTurnout"];

function getGroupLabel(dimension: Dimension, { label, isCombined }: Group): string {
  if (isCombined) return text.combinedGroups;
  if (label === null) return text.withoutGroup;
  return dimension === "byClassYear" ? messages.election.classYears([label]) : label;
}

function GroupRow({ label, group }: Readonly<{ label: string; group: Group }>): ReactElement {
  return (
    <View accessible className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-3">
        <Text className="shrink grow">{label}</Text>
        <View className="flex-row items-baseline gap-2">
          <Text variant="caption" color="secondary" isTabular>
            {text.groupCount(group.ballotCount, group.eligibleCount)}
          </Text>
          <Text weight="bold" isTabular>
            {formatPercent(group.percent)}
          </Text>
        </View>
      </View>
      <ProgressBar percent={group.percent} />
    </View>
  );
}

interface HourlyTurnoutProps {
  election: Election;
  byHour: Schemas["HourTurnout"][];
}

function HourlyTurnout({ election, byHour }: Readonly<HourlyTurnoutProps>): ReactElement {
  const { formatDateTime } = useCampusTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const busiestHour = findBusiestHour(byHour);

  return (
    <RowGroup title={text.byHour}>
      <View className="p-4">
        <TurnoutChart election={election} byHour={byHour} height={128} />
      </View>
      {busiestHour ? (
        <Row
          icon="flash-outline"
          label={text.busiestHour}
          description={formatDateTime(busiestHour.hour)}
          value={text.ballotCount(busiestHour.ballotCount)}
        />
      ) : (
        <Row icon="time-outline" label={text.noBallots} />
      )}
      {byHour.length > 1 && (
        <Button
          variant="plain"
          label={isExpanded ? text.hideHours : text.showHours}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded &&
        byHour.map(({ hour, ballotCount }) => (
          <Row key={hour} label={formatDateTime(hour)} value={formatNumber(ballotCount)} />
        ))}
    </RowGroup>
  );
}

export function TurnoutBreakdown({ election }: Readonly<{ election: Election }>): ReactElement {
  const query = useTurnoutBreakdown(election);

  return (
    <QueryState query={query} skeleton={<ResultsSkeleton />}>
      {(breakdown) => (
        <>
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          {election.turnout && (
            <RowGroup>
              <TurnoutSummary turnout={election.turnout} />
            </RowGroup>
          )}
          <HourlyTurnout election={election} byHour={breakdown.byHour} />
          {DIMENSIONS.filter((dimension) => breakdown[dimension].length > 0).map((dimension) => (
            <CollapsibleRows
              key={dimension}
              title={text.groups[dimension]}
              items={breakdown[dimension]}
              collapsedCount={COLLAPSED_GROUP_COUNT}
              renderRow={(group) => {
                const label = getGroupLabel(dimension, group);
                return <GroupRow key={label} label={label} group={group} />;
              }}
            />
          ))}
          <Note icon="lock-closed-outline" text={text.privacyNote} />
        </>
      )}
    </QueryState>
  );
}
