import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { View } from "react-native-css/components";

import { useIsContentHidden } from "@/store/lock";

interface PrivateViewProps {
  children: ReactNode;
  style?: ViewStyle;
}

/** Hides its children behind the biometric lock. They stay mounted, so typed text is kept. */
export function PrivateView({ children, style }: Readonly<PrivateViewProps>): ReactElement {
  const isHidden = useIsContentHidden();
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[style, isHidden && { opacity: 0, pointerEvents: "none" }]}
    >
      {children}
    </View>
  );
}
