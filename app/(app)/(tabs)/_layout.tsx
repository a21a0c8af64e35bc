import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { canManageElections, usePolledMe } from "@/api/me";
import { useUnreadCount } from "@/api/notifications";
import { createTabOptions, useBadgeOptions } from "@/components/app/tab-options";
import { playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const TAB_BAR_HEIGHT = 56;
const titles = messages.common.tabs;

export default function TabLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  const user = usePolledMe().data;
  const badgeOptions = useBadgeOptions(titles.notifications, useUnreadCount());

  return (
    <Tabs
      screenListeners={{ tabPress: () => playHaptic("selection") }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(titles.elections, "file-tray", "blue")} />
      <Tabs.Screen
        name="dashboard"
        options={createTabOptions(titles.dashboard, "stats-chart", "green")}
      />
      <Tabs.Screen
        name="notifications"
        options={{
          ...createTabOptions(titles.notifications, "notifications", "purple"),
          ...badgeOptions,
        }}
      />
      <Tabs.Protected guard={canManageElections(user)}>
        <Tabs.Screen
          name="manage"
          options={createTabOptions(titles.manage, "construct", "indigo")}
        />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={createTabOptions(titles.profile, "person", "orange")} />
    </Tabs>
  );
}
