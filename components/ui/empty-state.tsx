import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { getErrorMessage, hasErrorCode } from "@/api/errors";
import { messages } from "@/lib/i18n";

import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: Readonly<EmptyStateProps>): ReactElement {
  return (
    <View className="items-center gap-1.5 rounded-card bg-surface px-6 py-12">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-neutral-fill">
        <Icon name={icon} size={26} color="neutral" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="tinted" size="small" className="mt-3" />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Readonly<ErrorStateProps>): ReactElement {
  const isOffline = hasErrorCode(error, "offline");
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={isOffline ? messages.common.offlineTitle : messages.common.loadErrorTitle}
      message={getErrorMessage(error)}
      action={{ label: messages.common.tryAgain, onPress: onRetry }}
    />
  );
}
