import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { View } from "react-native-css/components";

import type { Tone } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";
import { getInitials } from "@/lib/format";

import { Icon } from "./icon";
import { Text } from "./text";

const TONES: readonly Tone[] = ["info", "warning", "success", "accent"];

/** Derives the tone from the name, so that a person has the same one on every screen. */
function getTone(name: string): Tone {
  const sum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? "info";
}

interface AvatarProps {
  name: string;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource | null;
  size?: number;
}

export function Avatar({ name, photo, size = 44 }: Readonly<AvatarProps>): ReactElement {
  const colors = useColors();
  const tone = getTone(name);
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Fill`] }}
    >
      {initials ? (
        <Text
          weight="bold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={tone} />
      )}
      {photo && (
        <Image
          source={photo}
          recyclingKey={photo.uri}
          accessibilityLabel={name}
          contentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
