import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { useConfig } from "@/api/config";
import { useEditableElection } from "@/api/management";
import type { Schemas } from "@/api/types";
import { QueryState } from "@/components/ui/query-state";
import { Page } from "@/components/ui/screen";
import { ElectionEditorContext, useElectionEditorState } from "@/hooks/use-election-editor";
import {
  createElectionValues,
  NEW_ELECTION_ID,
  toElectionValues,
  type ElectionValues,
} from "@/lib/election-form";
import { messages } from "@/lib/i18n";
import { getEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

import { ConflictSheet } from "./conflict-sheet";
import { LeaveSheet } from "./leave-sheet";

interface EditorProviderProps {
  electionId: string;
  children: ReactNode;
}

interface ConfiguredProps extends EditorProviderProps {
  config: Schemas["CampusConfig"];
}

function EditorForm({
  electionId,
  config,
  initialValues,
  children,
}: Readonly<ConfiguredProps & { initialValues: ElectionValues }>): ReactElement {
  const editor = useElectionEditorState(electionId, initialValues, config.limits);
  return (
    <ElectionEditorContext value={editor}>
      {/* A change made during a save would be erased with the saved ones. */}
      <View className="flex-1" style={{ pointerEvents: editor.pendingMode ? "none" : "auto" }}>
        {children}
      </View>
      <ConflictSheet />
      <LeaveSheet />
    </ElectionEditorContext>
  );
}

function SavedElectionForm(props: Readonly<ConfiguredProps>): ReactElement {
  const query = useEditableElection(props.electionId);
  if (!query.data) {
    return (
      <Page title={messages.editor.editTitle}>
        <QueryState query={query} />
      </Page>
    );
  }
  const { election, memberEmails } = query.data;
  return <EditorForm {...props} initialValues={toElectionValues(election, memberEmails)} />;
}

/** Starts from the edits on this phone if there are any, and otherwise from the server's draft. */
function ConfiguredEditor(props: Readonly<ConfiguredProps>): ReactElement {
  const { electionId, config } = props;
  const userId = useUserId();
  const [localValues] = useState(
    () =>
      getEdits({ userId, electionId })?.election ??
      (electionId === NEW_ELECTION_ID
        ? createElectionValues(Date.now(), config.campusTimeZone)
        : null),
  );
  if (!localValues) return <SavedElectionForm {...props} />;
  return <EditorForm {...props} initialValues={localValues} />;
}

export function EditorProvider(props: Readonly<EditorProviderProps>): ReactElement {
  const query = useConfig();
  if (query.data) return <ConfiguredEditor {...props} config={query.data} />;
  return (
    <Page>
      <QueryState query={query} />
    </Page>
  );
}
