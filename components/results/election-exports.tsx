import type { ReactElement, ReactNode } from "react";
import { View } from "react-native-css/components";

import { fetchBallotsBlt, fetchResultsCsv, refetchElection, useResults } from "@/api/results";
import type { Election, Results } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Page, PageTitle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useShareExport, type ExportFile } from "@/hooks/use-share-export";
import { messages } from "@/lib/i18n";
import { listCounts, type Count } from "@/lib/results/count";
import { buildDigestCommand, CSV_FILE_NAME, getBltFileName } from "@/lib/results/exports";

import { CertificationCard } from "./certification-card";
import { CopyableValue } from "./copyable-value";

const text = messages.results;

interface ExportCardProps {
  title: string;
  description: string;
  file: ExportFile;
  children?: ReactNode;
}

function ExportCard({
  title,
  description,
  file,
  children,
}: Readonly<ExportCardProps>): ReactElement {
  const share = useShareExport(file);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow basis-32">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {`${description} · ${file.name}`}
          </Text>
        </View>
        <Button
          variant="tinted"
          size="small"
          icon="share-outline"
          label={text.exportAction}
          accessibilityLabel={text.exportFile(file.name)}
          isLoading={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
      {children}
    </Card>
  );
}

function BallotExport({
  electionId,
  count: { question, result },
}: Readonly<{ electionId: string; count: Count }>): ReactElement {
  const file = {
    name: getBltFileName(question),
    mimeType: "text/plain",
    fetchContent: () => fetchBallotsBlt(electionId, question.id),
  };
  return (
    <ExportCard
      title={question.prompt}
      description={messages.turnout.ballotCount(result.ballotCount)}
      file={file}
    >
      {result.recountCommand ? (
        <CopyableValue label={text.recountCommand} value={result.recountCommand} />
      ) : null}
    </ExportCard>
  );
}

function ResultsExport({ results }: Readonly<{ results: Results }>): ReactElement {
  const file = {
    name: CSV_FILE_NAME,
    mimeType: "text/csv",
    fetchContent: () => fetchResultsCsv(results.electionId),
  };
  return <ExportCard title={text.allResults} description={text.csvDescription} file={file} />;
}

/** The exported files, and the commands that check the count and the certified digest. */
export function ElectionExports({ election }: Readonly<{ election: Election }>): ReactElement {
  const query = useResults(election.id);
  const results = query.data?.isFinal ? query.data : undefined;
  const digestCommand = buildDigestCommand(election.questions.length);

  return (
    <Page title={text.exportTitle} isScrollable={false}>
      <List
        data={results ? listCounts(election, results) : []}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => (
          <BallotExport key={item.question.id} electionId={election.id} count={item} />
        )}
        onRefresh={() => refetchElection(election.id)}
        header={
          <>
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <PageTitle title={election.title} subtitle={text.exportSubtitle} />
            {results && <ResultsExport results={results} />}
          </>
        }
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                icon="lock-closed-outline"
                title={text.exportClosedTitle}
                message={text.exportClosedMessage}
              />
            }
          />
        }
        footer={
          results?.certification && (
            <CertificationCard certification={results.certification}>
              <CopyableValue label={text.digestCommand} value={digestCommand} />
            </CertificationCard>
          )
        }
      />
    </Page>
  );
}
