import type { ReactElement } from "react";

import type { Election, Question } from "@/api/types";
import { Card } from "@/components/ui/card";
import { Markdown } from "@/components/ui/markdown";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

const text = messages.election;

const COUNTING_METHODS = {
  single: { icon: "radio-button-on", tint: "blue", label: text.methods.single },
  multiple: { icon: "checkbox", tint: "green", label: text.methods.multiple },
  ranked: { icon: "podium", tint: "purple", label: text.methods.ranked },
  rankedSeats: { icon: "podium", tint: "indigo", label: text.rankedSeatsMethod },
} as const;

function getCountingMethod({ method, seats }: Question): keyof typeof COUNTING_METHODS {
  return method === "ranked" && seats > 1 ? "rankedSeats" : method;
}

export function ElectionRules({ election }: Readonly<{ election: Election }>): ReactElement {
  const methods = [...new Set(election.questions.map(getCountingMethod))];

  return (
    <Page title={text.rules}>
      <PageTitle title={election.title} />
      <Card>
        {election.rules ? (
          <Markdown source={election.rules} />
        ) : (
          <Text color="secondary">{text.noRules}</Text>
        )}
      </Card>
      <RowGroup title={text.howVotesAreCounted} footnote={text.abstainingNote}>
        {methods.map((method) => (
          <Row
            key={method}
            {...COUNTING_METHODS[method]}
            description={text.counting[method]}
            isEmphasized
          />
        ))}
      </RowGroup>
    </Page>
  );
}
