import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native-css/components";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Gradient } from "@/components/ui/gradient";
import { useIsContentHidden } from "@/store/lock";

/** How far the gradient extends below the header, for when iOS lets the content be pulled down. */
const OVERSCROLL_HEIGHT = 80;

interface ProfileFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** The gradient stays fixed while the content scrolls, so the light status bar is always legible. */
export function ProfileFrame({ header, children }: Readonly<ProfileFrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isContentHidden = useIsContentHidden();
  const [headerHeight, setHeaderHeight] = useState(200);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {isFocused && !isContentHidden && <StatusBar style="light" />}
      <Gradient className="absolute inset-x-0 top-0">
        <View style={{ height: insets.top + headerHeight + OVERSCROLL_HEIGHT }} />
      </Gradient>
      <ScrollView contentContainerClassName="grow">
        <View
          className="px-6 pt-10 pb-18"
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </View>
        <View className="grow bg-background px-4 pb-8">
          <View className="-mt-10 gap-3">{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}
