import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Election, Results } from "@/api/types";
import { StatusBadge } from "@/components/election/election-badges";
import { Badge } from "@/components/ui/badge";
import { Row, RowGroup } from "@/components/ui/row";
import { PageTitle } from "@/components/ui/screen";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeSchedule, isClosed } from "@/lib/election";
import { messages } from "@/lib/i18n";

import { TurnoutSummary } from "./turnout-summary";

const text = messages.results;

interface ResultsHeaderProps {
  election: Election;
  results: Results | undefined;
}

export function ResultsHeader({ election, results }: Readonly<ResultsHeaderProps>): ReactElement {
  const clock = useCampusTime();
  const { status } = results ?? election;
  const isLive = status === "open" && election.resultsVisibility === "live";

  return (
    <>
      <View className="-mb-1 flex-row flex-wrap gap-2 px-2">
        {isLive ? (
          <Badge tone="success" icon="radio" label={text.live} />
        ) : (
          <StatusBadge status={status} />
        )}
        {status === "closed" && <Badge tone="warning" label={text.notCertified} />}
      </View>
      <PageTitle
        title={election.title}
        subtitle={isClosed({ status }) ? undefined : describeSchedule(election, clock)}
      />
      {results && results.hiddenReason !== "notOpenYet" && (
        <RowGroup>
          <TurnoutSummary turnout={results.turnout} />
          {!results.isFinal && results.questions && (
            <Row
              icon="shuffle"
              label={text.countedSoFar(results.countedBallotCount, results.turnout.ballotCount)}
              description={text.batchNote}
            />
          )}
          {(isClosed(results) || election.canManage) && (
            <Row
              icon="people-outline"
              label={messages.turnout.breakdownLink}
              onPress={() => router.push(`/elections/${election.id}/turnout`)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
