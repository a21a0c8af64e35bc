import type { ReactElement } from "react";
import { Share } from "react-native";
import { View } from "react-native-css/components";

import { useConfig } from "@/api/config";
import { useElection } from "@/api/elections";
import { showErrorToast } from "@/api/errors";
import type { Election } from "@/api/types";
import { AlertOffer } from "@/components/notifications/permission-banner";
import { Note } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Page, PageTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

import { StatusBadge, VoterBadges } from "./election-badges";
import { ElectionDescription } from "./election-description";
import { ElectionFacts } from "./election-facts";
import { ElectionUpdates } from "./election-updates";
import { QuestionSection } from "./question-section";
import { VoteFooter } from "./vote-footer";

function ShareButton({ election }: Readonly<{ election: Election }>): ReactElement | null {
  const publicUrl = useConfig().data?.publicUrl;
  if (!publicUrl || election.status === "draft") return null;

  const message = `${election.title}\n${publicUrl.replace(/\/$/, "")}/elections/${election.id}`;
  return (
    <IconButton
      icon="share-outline"
      label={messages.election.shareLabel}
      onPress={() => Share.share({ message }).catch(showErrorToast)}
    />
  );
}

function hasRandomOrder({ status, questions }: Election): boolean {
  const hasPeople = questions.some(({ candidates }) =>
    candidates.some(({ kind }) => kind === "person"),
  );
  return hasPeople && (status === "scheduled" || status === "open");
}

export function ElectionDetail({ election }: Readonly<{ election: Election }>): ReactElement {
  const { refetch, dataUpdatedAt } = useElection(election.id);

  return (
    <Page
      action={<ShareButton election={election} />}
      footer={<VoteFooter election={election} />}
      onRefresh={refetch}
    >
      <OfflineBanner updatedAt={dataUpdatedAt} />
      <View className="flex-row flex-wrap gap-1.5 px-2">
        <StatusBadge status={election.status} />
        <VoterBadges election={election} />
      </View>
      <PageTitle title={election.title} />
      {election.description ? <ElectionDescription description={election.description} /> : null}
      <ElectionFacts election={election} />
      {election.votingState === "notOpenYet" && <AlertOffer />}
      {election.updates.length > 0 && <ElectionUpdates updates={election.updates} />}
      {election.questions.map((question) => (
        <QuestionSection key={question.id} electionId={election.id} question={question} />
      ))}
      {hasRandomOrder(election) && <Note icon="shuffle" text={messages.election.randomOrderNote} />}
    </Page>
  );
}
