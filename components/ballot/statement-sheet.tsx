import type { ReactElement, ReactNode } from "react";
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
}: Readonly<StatementSheetProps>): ReactElement | null {
  if (!candidate) return null;
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={candidate.name}
      leading={<CandidateAvatar candidate={candidate} size={56} />}
    >
      {children}
      <CandidateStatement candidate={candidate} />
    </BottomSheet>
  );
}
