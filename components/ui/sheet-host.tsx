import { RNHostView } from "@expo/ui";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { ScrollView, View } from "react-native-css/components";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useColors } from "@/hooks/use-colors";
import { messages } from "@/lib/i18n";
import { useIsLocked } from "@/store/lock";
import { useSheetStore, type SheetContent } from "@/store/sheet";

import { IconButton } from "./icon-button";
import { NativeSheet } from "./native-sheet";
import { PrivateView } from "./private-view";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

/** Of the window's height above the keyboard. */
const MAX_BODY_HEIGHT_RATIO = 0.65;

function SheetLayout({ title, leading, children, onClose }: Readonly<SheetContent>): ReactElement {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <>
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
        style={{ maxHeight: (height - keyboardHeight) * MAX_BODY_HEIGHT_RATIO }}
        contentContainerClassName="gap-3 px-5 pb-6"
      >
        {children}
      </ScrollView>
    </>
  );
}

/**
 * Presents the open BottomSheet from above the navigator. Many sheets end by leaving their screen,
 * and on iOS a sheet that is unmounted while presented corrupts the layout of the next screen.
 */
export function SheetHost(): ReactElement | null {
  const colors = useColors();
  const { ownerId, content, isOpen } = useSheetStore();
  // A sheet has its own window, which would cover the lock screen.
  const isLocked = useIsLocked();
  if (!content) return null;

  return (
    <NativeSheet
      isPresented={isOpen && !isLocked}
      onDismiss={content.onClose}
      containerColor={colors.surface}
    >
      <RNHostView matchContents={{ vertical: true }}>
        {/* A second tap while the sheet slides away would repeat its action. */}
        <View
          collapsable={false}
          accessibilityViewIsModal
          style={{ pointerEvents: isOpen ? "auto" : "none" }}
        >
          {/* The sheet is presented outside the root view, so it needs its own scope and cover. */}
          <ThemeScope>
            <PrivateView>
              <SheetLayout key={ownerId} {...content} />
            </PrivateView>
          </ThemeScope>
        </View>
      </RNHostView>
    </NativeSheet>
  );
}
