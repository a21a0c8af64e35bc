import { BottomSheet as NativeBottomSheet, RNHostView } from "@expo/ui";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { ScrollView, View } from "react-native-css/components";

import { useColors } from "@/hooks/use-colors";
import { messages } from "@/lib/i18n";

import { IconButton } from "./icon-button";
import { PrivateView } from "./private-view";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

const MAX_BODY_HEIGHT_RATIO = 0.65;

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  children: ReactNode;
}

/** The system's sheet. It covers toasts, so show errors inside it. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  leading,
  children,
}: Readonly<BottomSheetProps>): ReactElement {
  const colors = useColors();
  const { height } = useWindowDimensions();

  return (
    <NativeBottomSheet
      isPresented={isOpen}
      onDismiss={onClose}
      contentPadding={0}
      containerColor={colors.surface}
    >
      <RNHostView matchContents={{ vertical: true }}>
        <View collapsable={false} accessibilityViewIsModal>
          {/* The sheet is presented outside the root view, so it needs its own scope and cover. */}
          <ThemeScope>
            <PrivateView>
              <View className="flex-row items-center gap-3 pr-2 pb-2 pl-5 ios:pt-5">
                {leading}
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  color="secondary"
                  label={messages.common.close}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                nestedScrollEnabled
                style={{ maxHeight: height * MAX_BODY_HEIGHT_RATIO }}
                contentContainerClassName="gap-3 px-5 pb-6"
              >
                {children}
              </ScrollView>
            </PrivateView>
          </ThemeScope>
        </View>
      </RNHostView>
    </NativeBottomSheet>
  );
}
