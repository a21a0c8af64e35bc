import type { ReactElement, ReactNode } from "react";
import { View } from "react-native-css/components";

import type { Question } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getChosenCandidates, type DraftAnswer } from "@/lib/ballot";
import { messages } from "@/lib/i18n";

import { RankNumber } from "./rank-number";

function ReviewLine({
  marker,
  label,
}: Readonly<{ marker: ReactNode; label: string }>): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      {marker}
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

interface ReviewCardProps {
  question: Question;
  answer: DraftAnswer;
  onChange: () => void;
}

export function ReviewCard({
  question,
  answer,
  onChange,
}: Readonly<ReviewCardProps>): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-start gap-2">
        <Text
          role="heading"
          variant="callout"
          weight="semibold"
          color="secondary"
          className="flex-1"
        >
          {question.prompt}
        </Text>
        <Button
          variant="plain"
          size="small"
          className="-my-3 -mr-4"
          label={messages.ballot.change}
          accessibilityLabel={messages.ballot.changeAnswer(question.prompt)}
          onPress={onChange}
        />
      </View>
      {answer.abstain && (
        <ReviewLine
          marker={<Icon name="remove-circle-outline" size={26} />}
          label={messages.ballot.abstain}
        />
      )}
      {getChosenCandidates(question, answer.choices).map((candidate, index) => (
        <ReviewLine
          key={candidate.id}
          label={candidate.name}
          marker={
            question.method === "ranked" ? (
              <RankNumber rank={index + 1} />
            ) : (
              <Icon name="checkmark-circle" size={26} color="chart" />
            )
          }
        />
      ))}
    </Card>
  );
}
