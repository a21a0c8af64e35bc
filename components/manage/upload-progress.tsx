import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

interface UploadProgressProps {
  percent: number;
  /** Shown once the whole file is sent, while the server works on it. */
  processingLabel?: string;
}

export function UploadProgress({
  percent,
  processingLabel,
}: Readonly<UploadProgressProps>): ReactElement {
  const label =
    percent >= 100 && processingLabel ? processingLabel : messages.manage.uploading(percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.floor(percent)}
      className="min-h-11 justify-center gap-2 self-stretch"
    >
      <ProgressBar percent={percent} />
      <Text variant="caption" color="secondary" isTabular className="text-center">
        {label}
      </Text>
    </View>
  );
}
