import { router } from "expo-router";
import type { ReactElement } from "react";

import { refetchElection, useResults } from "@/api/results";
import type { Election, Results } from "@/api/types";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page } from "@/components/ui/screen";
import { isClosed } from "@/lib/election";
import { messages } from "@/lib/i18n";
import { listCounts } from "@/lib/results/count";

import { CertificationCard } from "./certification-card";
import { CopyableValue } from "./copyable-value";
import { QuestionCard } from "./question-card";
import { ResultsHeader } from "./results-header";
import { ResultsSkeleton } from "./results-skeleton";

const text = messages.results;

const HIDDEN_ICONS = {
  notOpenYet: "calendar-outline",
  untilClose: "eye-off-outline",
  awaitingFirstBatch: "shuffle",
} as const;

function openExports(electionId: string): void {
  router.push(`/elections/${electionId}/recount`);
}

function HiddenTally({ results }: Readonly<{ results: Results }>): ReactElement {
  const { hiddenReason } = results;
  if (!hiddenReason || isClosed(results)) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={text.countingTitle}
        message={text.countingMessage}
      />
    );
  }
  return (
    <EmptyState
      icon={HIDDEN_ICONS[hiddenReason]}
      title={text.hiddenTitles[hiddenReason]}
      message={text.hiddenMessages[hiddenReason]}
    />
  );
}

function Evidence({ results }: Readonly<{ results: Results }>): ReactElement {
  return (
    <>
      {results.certification && <CertificationCard certification={results.certification} />}
      {results.lotSeed ? (
        <Card>
          <CopyableValue label={text.lotSeed} value={results.lotSeed} />
        </Card>
      ) : null}
      <RowGroup>
        <Row
          icon="calculator"
          tint="indigo"
          label={text.exportLabel}
          description={text.exportDescription}
          onPress={() => openExports(results.electionId)}
        />
      </RowGroup>
    </>
  );
}

export function ElectionResults({ election }: Readonly<{ election: Election }>): ReactElement {
  const query = useResults(election.id);
  const results = query.data;

  return (
    <Page
      title={text.title}
      isScrollable={false}
      action={
        results?.isFinal && (
          <IconButton
            icon="share-outline"
            label={text.exportResults}
            onPress={() => openExports(election.id)}
          />
        )
      }
    >
      <List
        data={results ? listCounts(election, results) : []}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) =>
          results ? (
            // The key keeps a recycled cell from inheriting another question's selected round.
            <QuestionCard
              key={item.question.id}
              count={item}
              rules={election}
              turnout={results.turnout}
            />
          ) : null
        }
        onRefresh={() => refetchElection(election.id)}
        header={
          <>
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <ResultsHeader election={election} results={results} />
          </>
        }
        empty={
          <QueryState query={query} skeleton={<ResultsSkeleton />}>
            {(data) => <HiddenTally results={data} />}
          </QueryState>
        }
        footer={results?.isFinal && <Evidence results={results} />}
      />
    </Page>
  );
}
