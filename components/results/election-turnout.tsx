import type { ReactElement } from "react";

import { refetchElection } from "@/api/results";
import type { Election } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { Page, PageTitle } from "@/components/ui/screen";
import { isClosed } from "@/lib/election";
import { messages } from "@/lib/i18n";

import { TurnoutBreakdown } from "./turnout-breakdown";

const text = messages.turnout;

function TurnoutBody({ election }: Readonly<{ election: Election }>): ReactElement {
  if (isClosed(election) || (election.status === "open" && election.canManage)) {
    return <TurnoutBreakdown election={election} />;
  }
  return election.status === "open" ? (
    <EmptyState icon="eye-off-outline" title={text.hiddenTitle} message={text.hiddenMessage} />
  ) : (
    <EmptyState icon="calendar-outline" title={text.notOpenTitle} message={text.notOpenMessage} />
  );
}

export function ElectionTurnout({ election }: Readonly<{ election: Election }>): ReactElement {
  return (
    <Page title={text.title} onRefresh={() => refetchElection(election.id)}>
      <PageTitle title={election.title} />
      <TurnoutBody election={election} />
    </Page>
  );
}
