import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { messages } from "@/lib/i18n";

const text = messages.editor;

/** Offers the ways on from a save that the server refused because the election had changed. */
export function ConflictSheet(): ReactElement {
  const { conflictSheet, pendingMode, save, discard } = useElectionEditor();
  const conflict = conflictSheet.subject ?? "stale";

  return (
    <BottomSheet
      isOpen={conflictSheet.isOpen}
      onClose={conflictSheet.close}
      title={text.conflicts[conflict].title}
    >
      <Text color="secondary">{text.conflicts[conflict].message}</Text>
      <View className="gap-2 pt-2">
        <Button
          label={text.saveAsCopy}
          isLoading={pendingMode === "create"}
          isDisabled={pendingMode === "replace"}
          onPress={() => save("create")}
        />
        {conflict === "stale" && (
          <Button
            label={text.replaceTheirs}
            variant="secondary"
            isLoading={pendingMode === "replace"}
            isDisabled={pendingMode === "create"}
            onPress={() => save("replace")}
          />
        )}
        <Button
          label={text.discardMine}
          variant="secondary"
          isDisabled={pendingMode !== null}
          onPress={discard}
        />
      </View>
    </BottomSheet>
  );
}
