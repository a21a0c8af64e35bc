import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

import type { Candidate } from "@/api/types";
import { CandidateAvatar } from "@/components/election/candidate-avatar";
import { CandidateStatement } from "@/components/election/candidate-statement";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { hasCandidateDetail } from "@/lib/election";
import { messages } from "@/lib/i18n";

interface StatementButtonProps {
  candidate: Candidate;
  onPress: (candidate: Candidate) => void;
}

export function StatementButton({
  candidate,
  onPress,
}: Readonly<StatementButtonProps>): ReactElement {
  if (!hasCandidateDetail(candidate)) return <View className="w-3" />;
  return (
    <IconButton
      icon="information-circle-outline"
      color="secondary"
      label={messages.ballot.readStatementOf(candidate.name)}
      onPress={() => onPress(candidate)}
    />
  );
}

interface StatementSheetProps {
  /** Null closes the sheet. */
  candidate: Candidate | null;
  onClose: () => void;
  children?: ReactNode;
}

export function StatementSheet({
  candidate,
  onClose,
  children,
}: Readonly<StatementSheetProps>): ReactElement {
  // The content stays while the sheet slides away.
  const [shownCandidate, setShownCandidate] = useState(candidate);
  if (candidate && candidate !== shownCandidate) setShownCandidate(candidate);

  return (
    <BottomSheet
      isOpen={candidate !== null}
      onClose={onClose}
      title={shownCandidate?.name ?? ""}
      leading={shownCandidate && <CandidateAvatar candidate={shownCandidate} size={56} />}
    >
      {children}
      {shownCandidate && <CandidateStatement candidate={shownCandidate} />}
    </BottomSheet>
  );
}
