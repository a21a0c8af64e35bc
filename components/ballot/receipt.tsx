import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native-css/components";
import Animated, { ZoomIn } from "react-native-reanimated";

import type { Election } from "@/api/types";
import { AlertOffer } from "@/components/notifications/permission-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { copyText } from "@/components/ui/copy-text";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ANIMATION_DURATION_MS, BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { announceMessage } from "@/lib/feedback";
import { formatReceiptCode } from "@/lib/format";
import { messages } from "@/lib/i18n";

const text = messages.ballot;

function ReceiptCard({ receiptCode }: Readonly<{ receiptCode: string }>): ReactElement {
  return (
    <Card className="items-center gap-2">
      <Text variant="callout" color="secondary">
        {text.receiptLabel}
      </Text>
      <Text
        variant="largeTitle"
        selectable
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-center font-mono tracking-[2px]"
      >
        {formatReceiptCode(receiptCode)}
      </Text>
      <Button
        variant="tinted"
        size="small"
        icon="copy-outline"
        label={messages.common.copy}
        accessibilityLabel={text.copyReceipt}
        onPress={() => copyText(receiptCode, text.receiptCopied)}
      />
      <Divider className="my-2 self-stretch" />
      <Text variant="caption" color="secondary" className="text-center">
        {text.receiptNote}
      </Text>
    </Card>
  );
}

interface ReceiptProps {
  election: Election;
  /** Set when the voter arrives from the ballot. */
  outcome?: string;
}

export function Receipt({ election, outcome }: Readonly<ReceiptProps>): ReactElement {
  useEffect(() => {
    if (outcome) announceMessage(text.receiptTitle);
  }, [outcome]);

  if (!election.receiptCode) {
    return (
      <Page>
        <EmptyState icon="receipt-outline" title={text.noReceipt} message={text.noReceiptMessage} />
      </Page>
    );
  }

  return (
    <Page
      leading={outcome ? "none" : "back"}
      isFooterPlain
      footer={
        <>
          <Button
            label={messages.election.seeResults}
            onPress={() => router.replace(`/elections/${election.id}/results`)}
          />
          <Button
            variant="secondary"
            label={text.backToElections}
            onPress={() => router.dismissTo("/")}
          />
        </>
      }
    >
      <View className="grow justify-center gap-6">
        <View className="items-center gap-1">
          <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
            <View className="mb-4 h-28 w-28 items-center justify-center rounded-full bg-success-fill">
              <Icon name="checkmark-circle" size={72} color="chartSuccess" />
            </View>
          </Animated.View>
          <Text role="heading" variant="largeTitle" className="text-center">
            {text.receiptTitle}
          </Text>
          <Text color="secondary" className="max-w-full text-center">
            {election.title}
          </Text>
        </View>
        {outcome === "recovered" && (
          <Banner icon="information-circle-outline" message={text.receiptRecovered} />
        )}
        <ReceiptCard receiptCode={election.receiptCode} />
        <AlertOffer />
      </View>
    </Page>
  );
}
