import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { announceMessage } from "@/lib/feedback";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: Readonly<{ message: string }>): ReactElement {
  useEffect(() => announceMessage(message), [message]);

  return (
    <View role="alert" className="flex-row gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="callout" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control and the hint or error below it. */
export function Field({ label, hint, error, children }: Readonly<FieldProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="callout" weight="semibold" className="px-1">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
