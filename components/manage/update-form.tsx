import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";

import { useConfig } from "@/api/config";
import { usePostUpdate } from "@/api/management";
import type { Election } from "@/api/types";
import { ElectionUpdates } from "@/components/election/election-updates";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { goBack, Page, PageTitle } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useSheet } from "@/hooks/use-sheet";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { createTextSchema } from "@/lib/text-schema";
import { getEdits, storeEdits } from "@/store/officer-edits";
import { useUserId } from "@/store/session";

const text = messages.manage;

/** The text stays on the phone until it is posted, so leaving the page discards nothing. */
export function UpdateForm({ election }: Readonly<{ election: Election }>): ReactElement {
  const [editsKey] = useState({ userId: useUserId(), electionId: election.id });
  const maxLength = useConfig().data?.limits.updateBody ?? Infinity;
  const posting = usePostUpdate(election.id);
  const confirmation = useSheet<string>();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(
      z.object({ body: createTextSchema(maxLength).min(1, text.updateRequired) }),
    ),
    defaultValues: { body: getEdits(editsKey)?.updateBody ?? "" },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === "change") storeEdits(editsKey, { updateBody: values.body });
        },
      }),
    [subscribe, editsKey],
  );

  const askToPost = handleSubmit(({ body }) => {
    Keyboard.dismiss();
    posting.reset();
    confirmation.open(body);
  });

  function finishPosting(): void {
    storeEdits(editsKey, { updateBody: undefined });
    confirmation.close();
    showToast(text.posted);
    goBack();
  }

  return (
    <Page title={text.postUpdate} footer={<Button label={text.post} onPress={askToPost} />}>
      <OfflineBanner />
      <PageTitle title={election.title} />
      <TextField
        control={control}
        name="body"
        label={text.updateBody}
        placeholder={text.updatePlaceholder}
        hint={text.updateHint}
        multiline
      />
      {election.updates.length > 0 && <ElectionUpdates updates={election.updates} />}
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={() => posting.mutate(confirmation.subject ?? "", { onSuccess: finishPosting })}
        title={text.postTitle}
        message={text.postMessage}
        confirmLabel={text.postConfirm}
        isLoading={posting.isPending}
        error={posting.error}
      />
    </Page>
  );
}
