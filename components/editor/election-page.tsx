import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { LayoutChangeEvent } from "react-native";
import { View } from "react-native-css/components";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Page } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { useIsUploadingPhoto } from "@/hooks/use-photo-upload";
import { NEW_ELECTION_ID } from "@/lib/election-form";
import { messages } from "@/lib/i18n";
import { getEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

import { EligibilityRow } from "./eligibility-row";
import { PassFields } from "./pass-fields";
import { QuestionList } from "./question-list";
import { RadioField } from "./radio-field";
import { RulesField } from "./rules-field";
import { ScheduleFields } from "./schedule-fields";

const text = messages.editor;

const TYPE_OPTIONS = Object.entries(messages.election.types).map(([value, label]) => ({
  value,
  label,
}));

const VISIBILITY_OPTIONS = Object.entries(text.visibilities).map(([value, option]) => ({
  value,
  ...option,
}));

export function ElectionPage(): ReactElement {
  const { electionId, form, pendingMode, save } = useElectionEditor();
  const { control } = form;
  const userId = useUserId();
  const [isRestored] = useState(() => getEdits({ userId, electionId })?.election !== undefined);
  const type = useWatch({ control, name: "type" });
  const isUploadingPhoto = useIsUploadingPhoto();
  const { field } = useLocalSearchParams<{ field?: string }>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolled = useRef(false);

  /** Reveals the section that a publish problem led here for, once it has a position. */
  function revealSection(sectionField: string, event: LayoutChangeEvent): void {
    if (field !== sectionField || hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <Page
      scrollRef={scrollRef}
      title={electionId === NEW_ELECTION_ID ? text.newTitle : text.editTitle}
      footer={
        <Button
          label={isUploadingPhoto ? text.waitingForPhoto : text.saveDraft}
          isLoading={pendingMode !== null || isUploadingPhoto}
          onPress={save}
        />
      }
    >
      <OfflineBanner />
      {isRestored && <Banner icon="time-outline" message={text.restored} />}
      <TextField control={control} name="title" label={text.title} autoCapitalize="words" />
      <SelectField control={control} name="type" label={text.type} options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="description"
        label={text.description}
        hint={text.descriptionHint}
        multiline
      />
      <QuestionList />
      {type === "initiative" && (
        <View className="gap-3" onLayout={(event) => revealSection("passThreshold", event)}>
          <PassFields />
        </View>
      )}
      <EligibilityRow />
      <View className="gap-3" onLayout={(event) => revealSection("endsAt", event)}>
        <ScheduleFields />
      </View>
      <SectionHeader title={text.results} />
      <RadioField name="resultsVisibility" label={text.results} options={VISIBILITY_OPTIONS} />
      <RulesField />
    </Page>
  );
}
