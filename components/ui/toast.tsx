import type { ReactElement } from "react";
import { View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

function ToastBody({
  icon,
  message,
}: Readonly<{ icon: IconName; message?: string }>): ReactElement | null {
  if (!message) return null;
  return (
    <View className="mx-4 flex-row items-center gap-2.5 rounded-card bg-foreground px-4 py-3">
      <Icon name={icon} color="background" />
      <Text variant="callout" weight="medium" color="background" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 12} />;
}
