import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Election } from "@/api/types";
import { Row, RowGroup } from "@/components/ui/row";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeEligibility, describePassThreshold, isClosed } from "@/lib/election";
import { formatReceiptCode } from "@/lib/format";
import { messages } from "@/lib/i18n";
import { formatDateTimeRange } from "@/lib/time";

/** When, who and on what terms, with the links to the receipt, the results and the rules. */
export function ElectionFacts({ election }: Readonly<{ election: Election }>): ReactElement {
  const { timeZone, now } = useCampusTime();
  const text = messages.election;
  const filters = describeEligibility(election.eligibility);
  const { id, turnout, passThreshold, minimumTurnoutPercent, receiptCode } = election;

  return (
    <RowGroup>
      {receiptCode ? (
        <Row
          icon="receipt-outline"
          label={text.yourReceipt}
          description={formatReceiptCode(receiptCode)}
          onPress={() => router.push(`/elections/${id}/receipt`)}
        />
      ) : null}
      <Row
        icon="calendar-outline"
        label={formatDateTimeRange(election.startsAt, election.endsAt, timeZone, now)}
      />
      <Row
        icon="people-outline"
        label={filters.length > 0 ? text.whoCanVote : text.everyoneEligible}
        description={filters.join(" · ")}
      />
      {passThreshold && (
        <Row icon="checkmark-done-outline" label={describePassThreshold(passThreshold)} />
      )}
      {minimumTurnoutPercent ? (
        <Row icon="flag-outline" label={text.minimumTurnout(minimumTurnoutPercent)} />
      ) : null}
      {turnout ? (
        <Row
          icon="stats-chart-outline"
          label={
            isClosed(election) ? text.turnout(turnout.percent) : text.turnoutSoFar(turnout.percent)
          }
          description={isClosed(election) ? undefined : text.visibility[election.resultsVisibility]}
          onPress={() => router.push(`/elections/${id}/results`)}
        />
      ) : (
        <Row icon="stats-chart-outline" label={text.visibility[election.resultsVisibility]} />
      )}
      <Row
        icon="document-text-outline"
        label={text.rules}
        onPress={() => router.push(`/elections/${id}/rules`)}
      />
    </RowGroup>
  );
}
