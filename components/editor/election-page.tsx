import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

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

  return (
    <Page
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
      <TextField
        control={control}
        name="title"
        label={text.title}
        placeholder={text.titlePlaceholder}
        autoCapitalize="words"
      />
      <SelectField control={control} name="type" label={text.type} options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="description"
        label={text.description}
        hint={text.descriptionHint}
        multiline
      />
      <QuestionList />
      {type === "initiative" && <PassFields />}
      <EligibilityRow />
      <ScheduleFields />
      <SectionHeader title={text.results} />
      <RadioField name="resultsVisibility" label={text.results} options={VISIBILITY_OPTIONS} />
      <RulesField />
    </Page>
  );
}
