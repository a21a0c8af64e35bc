import type { ReactElement } from "react";

import type { Election } from "@/api/types";
import { Row, RowGroup } from "@/components/ui/row";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeEligibility, describePassThreshold } from "@/lib/election";
import { messages } from "@/lib/i18n";

const text = messages.election;

/** What an officer checks before voting opens. */
export function SetupSummary({ election }: Readonly<{ election: Election }>): ReactElement {
  const { formatFullDateTime } = useCampusTime();
  const filters = describeEligibility(election.eligibility);
  const { passThreshold, minimumTurnoutPercent } = election;

  return (
    <RowGroup>
      <Row
        icon="calendar-outline"
        label={text.opensAt(formatFullDateTime(election.startsAt))}
        description={text.closesAt(formatFullDateTime(election.endsAt))}
      />
      <Row
        icon="people-outline"
        label={filters.length > 0 ? text.whoCanVote : text.everyoneEligible}
        description={filters.join(" · ")}
      />
      <Row
        icon="checkbox-outline"
        label={text.questionCount(election.questionCount)}
        description={text.visibility[election.resultsVisibility]}
      />
      {passThreshold && (
        <Row icon="checkmark-done-outline" label={describePassThreshold(passThreshold)} />
      )}
      {minimumTurnoutPercent ? (
        <Row icon="flag-outline" label={text.minimumTurnout(minimumTurnoutPercent)} />
      ) : null}
    </RowGroup>
  );
}
