import { router } from "expo-router";
import type { ReactElement } from "react";

import { useManagement } from "@/api/management";
import { refetchElection } from "@/api/results";
import type { Election } from "@/api/types";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Page, PageTitle } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { useElectionActions } from "@/hooks/use-election-actions";
import { useElectionRoom } from "@/hooks/use-election-room";
import { messages } from "@/lib/i18n";
import { useHasElectionEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

import { ActionRows } from "./action-rows";
import { ActionSheet } from "./action-sheet";
import { ElectionMenu } from "./election-menu";
import { SetupSummary } from "./setup-summary";
import { StatusSteps } from "./status-steps";
import { TurnoutCard } from "./turnout-card";

const text = messages.manage;

/** The actions that move an election forward. At most one applies, and it goes in the footer. */
const NEXT_ACTIONS = ["publish", "open", "certify"] as const;

export function ElectionOverview({ election }: Readonly<{ election: Election }>): ReactElement {
  const { id, status, turnout } = election;
  useElectionRoom(id);
  const management = useManagement(election);
  const actions = useElectionActions(id);
  const hasEdits = useHasElectionEdits({ userId: useUserId(), electionId: id });
  const allowedActions = management.data?.actions ?? [];
  const problems = management.data?.publishProblems ?? [];
  const nextAction = NEXT_ACTIONS.find((action) => allowedActions.includes(action));

  return (
    <Page
      title={text.electionTitle}
      action={<ElectionMenu id={id} canDuplicate={allowedActions.includes("duplicate")} />}
      onRefresh={() => refetchElection(id)}
      footer={
        nextAction && (
          <Button label={text.actions[nextAction].label} onPress={() => actions.ask(nextAction)} />
        )
      }
    >
      <OfflineBanner />
      <PageTitle title={election.title} />
      <StatusSteps status={status} />
      {hasEdits && (
        <Banner
          tone="warning"
          icon="create-outline"
          title={text.unsavedChanges}
          message={text.unsavedMessage}
          action={{
            label: text.continueEditing,
            onPress: () => router.push(`/manage/elections/${id}/edit`),
          }}
        />
      )}
      {problems.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={text.problemCount(problems.length)}
          action={{ label: text.showProblems, onPress: () => actions.ask("publish") }}
        />
      )}
      {turnout ? (
        <TurnoutCard election={election} turnout={turnout} />
      ) : (
        <SetupSummary election={election} />
      )}
      <QueryState query={management} skeleton={<SkeletonCards count={2} />}>
        {(data) => <ActionRows election={election} management={data} onAsk={actions.ask} />}
      </QueryState>
      <ActionSheet election={election} actions={actions} problems={problems} hasEdits={hasEdits} />
    </Page>
  );
}
