import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

import { AppMark } from "@/components/ui/app-mark";
import { PrivateView } from "@/components/ui/private-view";
import { useServices } from "@/services";
import { useIsContentHidden, useIsLocked, useIsLockEnabled } from "@/store/lock";

import { LockScreen } from "./lock-screen";

/** Android takes its app switcher picture before the app is told, so a cover would be too late. */
function useScreenCaptureBlock(): void {
  const services = useServices();
  const isLockEnabled = useIsLockEnabled();

  useEffect(() => {
    if (!isLockEnabled) return undefined;
    services.setScreenCaptureBlocked(true);
    return () => services.setScreenCaptureBlocked(false);
  }, [services, isLockEnabled]);
}

/** Mounts `children` after the first unlock, and covers them when the app locks again. */
export function LockGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  useScreenCaptureBlock();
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
