import type { ReactElement } from "react";
import { Pressable, View } from "react-native-css/components";

import type { Tone } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  tone = "info",
  title,
  message,
  action,
}: Readonly<BannerProps>): ReactElement {
  const colors = useColors();
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className="flex-row gap-3 rounded-card px-4 py-3.5"
      style={{ backgroundColor: colors[`${tone}Fill`] }}
    >
      <Icon name={icon} color={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="callout" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="callout" color={tone}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-2.5 min-h-11 justify-center self-start active:opacity-60"
          >
            <Text variant="callout" weight="semibold" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

/** A quiet line of explanation under a card or a form. */
export function Note({ icon, text }: Readonly<{ icon: IconName; text: string }>): ReactElement {
  return (
    <View className="flex-row gap-2.5 px-2">
      <Icon name={icon} size={18} />
      <Text variant="caption" color="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
