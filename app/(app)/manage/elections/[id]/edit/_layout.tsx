import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditorProvider } from "@/components/editor/editor-provider";

export const unstable_settings = { anchor: "index" };

export default function EditorLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorProvider key={id} electionId={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </EditorProvider>
  );
}
