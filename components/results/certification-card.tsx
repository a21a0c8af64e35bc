import type { ReactElement, ReactNode } from "react";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { messages } from "@/lib/i18n";

import { CopyableValue } from "./copyable-value";

interface CertificationCardProps {
  certification: Schemas["Certification"];
  children?: ReactNode;
}

export function CertificationCard({
  certification,
  children,
}: Readonly<CertificationCardProps>): ReactElement {
  const { formatFullDateTime } = useCampusTime();
  const text = messages.results;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="shield-checkmark" tone="success" size={44} />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {text.certifiedBy(certification.certifiedByName)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatFullDateTime(certification.certifiedAt)}
          </Text>
        </View>
      </View>
      <Text variant="callout">
        {text.reconciliation(certification.ballotCount, certification.participationCount)}
      </Text>
      <CopyableValue label={text.digest} value={certification.digest} />
      {children}
    </Card>
  );
}
