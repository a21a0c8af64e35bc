import type { ReactElement } from "react";

import type { Candidate } from "@/api/types";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

export function CandidateStatement({
  candidate,
}: Readonly<{ candidate: Candidate }>): ReactElement {
  if (!candidate.statement) return <Text color="secondary">{messages.election.noStatement}</Text>;
  return <Text selectable>{candidate.statement}</Text>;
}
