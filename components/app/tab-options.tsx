import type { BottomTabNavigationOptions } from "expo-router/js-tabs";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tint } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";
import { messages } from "@/lib/i18n";

const MAX_BADGE_COUNT = 9;

type TabIconName = "file-tray" | "stats-chart" | "notifications" | "construct" | "person";

/** The accent colors only the icon: as text, the accents fall short of a 4.5 contrast. */
export function createTabOptions(
  title: string,
  icon: TabIconName,
  accent: Tint,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? accent : "secondary"}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        weight={focused ? "semibold" : "regular"}
        color={focused ? "foreground" : "secondary"}
        allowFontScaling={false}
        style={{ fontSize: 10.5, lineHeight: 14, letterSpacing: -0.2, marginHorizontal: -5 }}
      >
        {title}
      </Text>
    ),
  };
}

export function useBadgeOptions(title: string, unreadCount: number): BottomTabNavigationOptions {
  const colors = useColors();
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarBadgeStyle: {
      backgroundColor: colors.dangerButton,
      color: colors.onColor,
      fontSize: 11,
      fontWeight: "600",
      end: -7,
    },
    tabBarAccessibilityLabel: `${title}, ${messages.notifications.unreadCount(unreadCount)}`,
  };
}
