import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { ProgressBar } from "@/components/ui/progress";

const MAX_SEGMENT_COUNT = 12;

interface BallotProgressProps {
  questionIndex: number;
  questionCount: number;
}

export function BallotProgress({
  questionIndex,
  questionCount,
}: Readonly<BallotProgressProps>): ReactElement {
  if (questionCount > MAX_SEGMENT_COUNT) {
    return (
      <View className="px-4 pb-4">
        <ProgressBar percent={(100 * (questionIndex + 1)) / questionCount} />
      </View>
    );
  }

  return (
    <View aria-hidden className="flex-row gap-1.5 px-4 pb-4">
      {Array.from({ length: questionCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index <= questionIndex ? "bg-chart" : "bg-separator"}`}
        />
      ))}
    </View>
  );
}
