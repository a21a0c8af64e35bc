import type { ReactElement } from "react";

import { useMe } from "@/api/me";
import type { User } from "@/api/types";
import { ProfileFields } from "@/components/profile/profile-fields";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { goBack, Page } from "@/components/ui/screen";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useProfileForm } from "@/hooks/use-profile-form";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

function ProfileEditor({ user }: Readonly<{ user: User }>): ReactElement {
  const { control, submit, isDirty, isSaving } = useProfileForm(user);
  const guard = useDiscardGuard(isDirty);

  function leaveAfterSave(): void {
    guard.allowLeaving();
    showToast(messages.account.profileSaved);
    goBack();
  }

  return (
    <Page
      title={messages.account.editProfile}
      footer={
        <Button
          label={messages.common.save}
          isLoading={isSaving}
          onPress={() => submit(leaveAfterSave)}
        />
      }
    >
      <OfflineBanner />
      <ProfileFields control={control} user={user} />
      <ConfirmSheet {...guard.sheetProps} />
    </Page>
  );
}

export default function EditProfileScreen(): ReactElement {
  const query = useMe();
  if (query.data) return <ProfileEditor user={query.data} />;
  return (
    <Page title={messages.account.editProfile}>
      <QueryState query={query} />
    </Page>
  );
}
