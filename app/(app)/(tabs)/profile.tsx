import { router } from "expo-router";
import type { ReactElement } from "react";

import { useMe } from "@/api/me";
import { usePasskeys } from "@/api/passkeys";
import { BiometricLockRow } from "@/components/account/biometric-lock-row";
import { ProfileFrame } from "@/components/account/profile-frame";
import { ProfileSummary } from "@/components/account/profile-summary";
import { DeleteAccountRow, SignOutRow } from "@/components/account/session-rows";
import { ThemeRow } from "@/components/account/theme-row";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Row, RowGroup } from "@/components/ui/row";
import { messages } from "@/lib/i18n";

const text = messages.account;

export default function ProfileScreen(): ReactElement {
  const me = useMe();
  const passkeyCount = usePasskeys().data?.length;

  return (
    <ProfileFrame header={<ProfileSummary user={me.data} />}>
      <RowGroup>
        <Row
          icon="person"
          tint="blue"
          label={text.editProfile}
          onPress={() => router.push("/account/edit")}
        />
      </RowGroup>
      <OfflineBanner updatedAt={me.dataUpdatedAt} />
      <RowGroup title={text.security}>
        <BiometricLockRow />
        <Row
          icon="key"
          tint="orange"
          label={text.passkeys.title}
          value={passkeyCount ? String(passkeyCount) : undefined}
          onPress={() => router.push("/account/passkeys")}
        />
      </RowGroup>
      <RowGroup title={text.preferences}>
        <ThemeRow />
        <Row
          icon="notifications"
          tint="purple"
          label={messages.common.tabs.notifications}
          onPress={() => router.push("/account/notifications")}
        />
        <Row
          icon="lock-closed"
          tint="gray"
          label={messages.secrecy.title}
          onPress={() => router.push("/account/secrecy")}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </ProfileFrame>
  );
}
