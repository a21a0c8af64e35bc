import { useState, type ReactElement } from "react";

import type { Election } from "@/api/types";
import { BallotFlow } from "@/components/ballot/ballot-flow";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { goBack, Page } from "@/components/ui/screen";
import type { Answers } from "@/lib/ballot";
import { messages } from "@/lib/i18n";

const text = messages.manage;

export function BallotPreview({ election }: Readonly<{ election: Election }>): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});

  if (election.questions.length === 0) {
    return (
      <Page title={text.previewBallot}>
        <EmptyState
          icon="eye-outline"
          title={text.nothingToPreviewTitle}
          message={text.nothingToPreviewMessage}
        />
      </Page>
    );
  }

  return (
    <BallotFlow
      election={election}
      answers={answers}
      onAnswersChange={setAnswers}
      onClose={goBack}
      banner={<Banner tone="accent" icon="eye-outline" message={text.previewBanner} />}
      reviewFooter={<Button label={text.finishPreview} onPress={goBack} />}
    />
  );
}
