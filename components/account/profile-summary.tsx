import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { User } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getInitials } from "@/lib/format";
import { messages } from "@/lib/i18n";

function listDetailLines({ classYear, department, residenceHall, email, role }: User): string[] {
  const groups = [classYear && messages.account.classOf(classYear), department, residenceHall];
  const roleName = role === "student" ? "" : messages.account.roles[role];
  return [roleName, groups.filter(Boolean).join(" · "), email].filter(Boolean);
}

/** Shows only the tab's title until `user` has loaded. */
export function ProfileSummary({ user }: Readonly<{ user: User | undefined }>): ReactElement {
  const initials = getInitials(user?.displayName ?? "");

  return (
    <View className="flex-row items-center gap-4">
      <View
        aria-hidden
        className="h-18 w-18 items-center justify-center rounded-full border-2 border-on-color-fill bg-on-color-fill"
      >
        {initials ? (
          <Text variant="title" color="onColor" allowFontScaling={false}>
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={32} color="onColor" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" color="onColor">
          {user?.displayName ?? messages.common.tabs.profile}
        </Text>
        {user &&
          listDetailLines(user).map((line) => (
            <Text key={line} variant="caption" color="onColor">
              {line}
            </Text>
          ))}
      </View>
    </View>
  );
}
