import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/row";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";
import { unlockApp } from "@/store/lock";
import { updateSettings, useSettingsStore } from "@/store/settings";

const text = messages.account.lock;

export function BiometricLockRow(): ReactElement {
  const { biometrics } = useServices();
  const isOn = useSettingsStore((settings) => settings.biometricLock);
  const { data: enrolledKind } = useQuery({
    queryKey: ["biometric-kind"],
    queryFn: () => biometrics.getEnrolledKind(),
    // Read again on every return to the app, since the user enrolls in Settings.
    staleTime: 0,
    meta: { isPersisted: false },
  });

  // A lock that the user cannot open would sign them out on the next launch, so try it first.
  async function enableLock(): Promise<void> {
    const result = await biometrics.authenticate(text.enablePrompt);
    if (result === "success") {
      unlockApp();
      updateSettings({ biometricLock: true });
    } else if (result !== "cancelled") {
      showToast(text.enableFailed, "error");
    }
  }

  return (
    <SwitchRow
      icon="finger-print"
      tint="green"
      label={text.label}
      description={enrolledKind === null ? text.unavailable : undefined}
      value={isOn}
      // A lock that is on can be turned off even after the enrollment was removed.
      isDisabled={!enrolledKind && !isOn}
      onValueChange={(value) => (value ? enableLock() : updateSettings({ biometricLock: false }))}
    />
  );
}
