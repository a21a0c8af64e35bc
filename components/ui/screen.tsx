import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native-css/components";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BAR_MAX_FONT_SCALE, CARD_GAP, GUTTER } from "@/constants/layout";
import { useRefreshControl, type RefreshHandler } from "@/hooks/use-refresh-control";
import { joinClassNames } from "@/lib/class-names";
import { messages } from "@/lib/i18n";

import { IconButton } from "./icon-button";
import { Text } from "./text";

/** Goes back, or to Elections when a link opened this page directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface TitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

interface TabTitleProps extends TitleProps {
  /** A control at the end of the subtitle's line. */
  subtitleAction?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabTitle({
  title,
  subtitle,
  action,
  subtitleAction,
}: Readonly<TabTitleProps>): ReactElement {
  return (
    <View className="gap-0.5 pt-6 pb-1 pl-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Text>
        {action}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {subtitle ? (
          <Text color="secondary" className="shrink">
            {subtitle}
          </Text>
        ) : null}
        {subtitleAction}
      </View>
    </View>
  );
}

/** The title at the top of a page's body. */
export function PageTitle({ title, subtitle, action }: Readonly<TitleProps>): ReactElement {
  return (
    <View className="gap-1 px-2 pb-1">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="title" className="min-w-0 flex-1">
          {title}
        </Text>
        {action ? <View>{action}</View> : null}
      </View>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </View>
  );
}

interface BodyProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
  /** Pass false when the child is a List, which scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

function Body({
  children,
  onRefresh,
  isScrollable = true,
  scrollRef,
  footerHeight = 0,
}: Readonly<BodyProps & { footerHeight?: number }>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  if (!isScrollable) return <View className="flex-1">{children}</View>;

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + 2 * GUTTER}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: CARD_GAP,
        paddingHorizontal: GUTTER,
        paddingBottom: 2 * GUTTER,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The frame of a tab. Its first child, or its List's header, is a TabTitle. */
export function TabScreen(props: Readonly<BodyProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Body {...props} />
    </View>
  );
}

interface PageProps extends BodyProps {
  title?: string;
  leading?: "back" | "close" | "none";
  onBack?: () => void;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** Stays between the header and the scrolling body. */
  subheader?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Draws the footer on the background, without its bar. */
  isFooterPlain?: boolean;
}

/** The frame of a stack page: a header, a scrolling body and a fixed footer. */
export function Page({
  title,
  leading = "back",
  onBack = goBack,
  action,
  subheader,
  footer,
  isFooterPlain = false,
  ...bodyProps
}: Readonly<PageProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background">
      <View className="flex-row items-center px-2 pb-1" style={{ paddingTop: insets.top + 4 }}>
        <View className="min-h-11 min-w-11 grow basis-0 flex-row">
          {leading !== "none" && (
            <IconButton
              icon={leading === "back" ? "chevron-back" : "close"}
              label={messages.common[leading]}
              onPress={onBack}
            />
          )}
        </View>
        {title ? (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="shrink px-2 text-center"
          >
            {title}
          </Text>
        ) : null}
        <View className="min-w-11 grow basis-0 flex-row justify-end">{action}</View>
      </View>
      {subheader}
      <Body {...bodyProps} footerHeight={footer ? footerHeight : 0} />
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className={joinClassNames(
              "gap-2 px-4 pt-3",
              isFooterPlain ? "bg-background" : "border-t border-separator bg-surface",
            )}
            style={{ paddingBottom: insets.bottom + GUTTER }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </View>
  );
}
