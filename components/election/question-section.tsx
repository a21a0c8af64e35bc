import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Question } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { describeMethod, getCandidateSummary, hasCandidateDetail } from "@/lib/election";
import { messages } from "@/lib/i18n";

import { CandidateAvatar } from "./candidate-avatar";
import { CollapsibleRows } from "./collapsible-rows";

interface QuestionSectionProps {
  electionId: string;
  question: Question;
}

export function QuestionSection({
  electionId,
  question,
}: Readonly<QuestionSectionProps>): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 px-2">
        <Text role="heading" variant="heading" className="shrink">
          {question.prompt}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1.5">
          {question.seats > 1 && (
            <Badge tone="neutral" label={messages.election.seatCount(question.seats)} />
          )}
          <Badge tone="accent" label={describeMethod(question)} />
        </View>
      </View>
      <CollapsibleRows
        items={question.candidates}
        collapsedCount={8}
        renderRow={(candidate) => (
          <Row
            key={candidate.id}
            leading={<CandidateAvatar candidate={candidate} />}
            label={candidate.name}
            description={getCandidateSummary(candidate)}
            descriptionLineCount={hasCandidateDetail(candidate) ? 1 : undefined}
            isEmphasized
            onPress={
              hasCandidateDetail(candidate)
                ? () => router.push(`/elections/${electionId}/candidates/${candidate.id}`)
                : undefined
            }
          />
        )}
      />
    </View>
  );
}
