import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { messages } from "@/lib/i18n";

const text = messages.editor;

/** "Finish later" lets an officer who is offline leave without losing anything. */
export function LeaveSheet(): ReactElement {
  const { isOpen, stay, keepEdits, discardEdits } = useElectionEditor().leaving;

  return (
    <BottomSheet isOpen={isOpen} onClose={stay} title={text.leaveTitle}>
      <Text color="secondary">{text.leaveMessage}</Text>
      <View className="gap-2 pt-2">
        <Button label={messages.common.keepEditing} onPress={stay} />
        <Button label={text.finishLater} variant="secondary" onPress={keepEdits} />
        <Button label={messages.common.discard} variant="danger" onPress={discardEdits} />
      </View>
    </BottomSheet>
  );
}
