import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { AppMark } from "@/components/ui/app-mark";
import { PrivateView } from "@/components/ui/private-view";
import { useIsContentHidden, useIsLocked } from "@/store/lock";

import { LockScreen } from "./lock-screen";

/** Mounts `children` after the first unlock, and covers them when the app locks again. */
export function LockGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const isLocked = useIsLocked();
  const isContentHidden = useIsContentHidden();
  const [isMounted, setIsMounted] = useState(!isLocked);
  if (!isMounted && !isLocked) setIsMounted(true);

  return (
    <>
      {isMounted && <PrivateView style={{ flex: 1 }}>{children}</PrivateView>}
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
      {isContentHidden && !isLocked && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <AppMark />
        </View>
      )}
    </>
  );
}
