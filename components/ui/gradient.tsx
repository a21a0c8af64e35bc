import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { View } from "react-native-css/components";

import { useColors } from "@/hooks/use-colors";
import { joinClassNames } from "@/lib/class-names";

interface GradientProps {
  children: ReactNode;
  className?: string;
}

/** A view filled with the brand gradient. Text on it takes the color `onColor`. */
export function Gradient({ children, className }: Readonly<GradientProps>): ReactElement {
  const colors = useColors();

  return (
    <View className={joinClassNames("overflow-hidden bg-gradient-start", className)}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
