import type { ReactElement } from "react";

import { useSaveMutedKinds } from "@/api/alerts";
import { showErrorToast } from "@/api/errors";
import { KIND_STYLES } from "@/components/notifications/kind-styles";
import { PermissionBanner } from "@/components/notifications/permission-banner";
import { Note } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Page } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";
import type { NotificationKind } from "@/services";
import { useSettingsStore } from "@/store/settings";

const KINDS: NotificationKind[] = ["newElection", "deadline", "update", "results"];
const text = messages.notifications;

export default function NotificationSettingsScreen(): ReactElement {
  const mutedKinds = useSettingsStore((settings) => settings.mutedKinds);
  const saveMutedKinds = useSaveMutedKinds(showErrorToast);

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    saveMutedKinds.mutate(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Page title={messages.common.tabs.notifications}>
      <OfflineBanner />
      <PermissionBanner />
      <RowGroup title={text.kindsTitle} footnote={text.kindsFootnote}>
        {KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={KIND_STYLES[kind].icon}
            tint={KIND_STYLES[kind].tint}
            label={messages.device.channelNames[kind]}
            description={text.kindDescriptions[kind]}
            value={!mutedKinds.includes(kind)}
            onValueChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </RowGroup>
      <Note icon="time-outline" text={text.deliveryNote} />
    </Page>
  );
}
