import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Election } from "@/api/types";
import { Card } from "@/components/ui/card";
import { NotFoundPage } from "@/components/ui/not-found-page";
import { Row, RowGroup } from "@/components/ui/row";
import { Page } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

import { CandidateAvatar } from "./candidate-avatar";
import { CandidateStatement } from "./candidate-statement";
import { ElectionTypeTile } from "./election-badges";

interface CandidateDetailProps {
  election: Election;
  candidateId: string;
}

export function CandidateDetail({
  election,
  candidateId,
}: Readonly<CandidateDetailProps>): ReactElement {
  const question = election.questions.find(({ candidates }) =>
    candidates.some(({ id }) => id === candidateId),
  );
  const candidate = question?.candidates.find(({ id }) => id === candidateId);

  if (!question || !candidate) return <NotFoundPage />;

  const isPerson = candidate.kind === "person";

  return (
    <Page title={isPerson ? messages.election.candidate : undefined}>
      <View className="items-center gap-4 px-2 py-4">
        <CandidateAvatar candidate={candidate} size={128} />
        <Text role="heading" variant="title" className="max-w-full text-center">
          {candidate.name}
        </Text>
      </View>
      <RowGroup title={isPerson ? messages.election.runningFor : undefined}>
        <Row
          leading={<ElectionTypeTile type={election.type} />}
          label={question.prompt}
          description={election.title}
          isEmphasized
        />
      </RowGroup>
      <View className="gap-2">
        <SectionHeader title={messages.election.statement} />
        <Card>
          <CandidateStatement candidate={candidate} />
        </Card>
      </View>
    </Page>
  );
}
