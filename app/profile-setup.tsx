import type { ReactElement } from "react";

import { signOut } from "@/api/auth";
import { useMe } from "@/api/me";
import type { User } from "@/api/types";
import { ProfileFields } from "@/components/profile/profile-fields";
import { Note } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Page, PageTitle } from "@/components/ui/screen";
import { useProfileForm } from "@/hooks/use-profile-form";
import { messages } from "@/lib/i18n";

function ProfileSetup({ user }: Readonly<{ user: User }>): ReactElement {
  const { control, submit, isSaving } = useProfileForm(user);

  return (
    <Page
      leading="none"
      action={
        <Button
          variant="plain"
          size="small"
          label={messages.profileForm.signOut}
          onPress={signOut}
        />
      }
      footer={
        <Button label={messages.profileForm.setupSubmit} isLoading={isSaving} onPress={submit} />
      }
    >
      <PageTitle
        title={messages.profileForm.setupTitle}
        subtitle={messages.profileForm.setupSubtitle}
      />
      <ProfileFields control={control} user={user} />
      <Note icon="mail-outline" text={messages.profileForm.signedInAs(user.email)} />
    </Page>
  );
}

export default function ProfileSetupScreen(): ReactElement | null {
  const user = useMe().data;
  return user ? <ProfileSetup user={user} /> : null;
}
