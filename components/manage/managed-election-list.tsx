import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native-css/components";

import { useManagedElections } from "@/api/management";
import { useMe } from "@/api/me";
import type { ElectionSummary } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon, type IconName } from "@/components/ui/icon";
import { SolidIconTile } from "@/components/ui/icon-tile";
import { List } from "@/components/ui/list";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { TabTitle } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import type { Tint } from "@/constants/colors";
import { NEW_ELECTION_ID } from "@/lib/election-form";
import { messages } from "@/lib/i18n";

import { ManagedElectionCard } from "./managed-election-card";
import { UnsavedElections } from "./unsaved-elections";

const text = messages.manage;

function openNewElection(): void {
  router.push(`/manage/elections/${NEW_ELECTION_ID}/edit`);
}

function NewElectionButton(): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={text.newElection}
      onPress={openNewElection}
      className="h-11 w-11 items-center justify-center rounded-full bg-primary active:opacity-70"
    >
      <Icon name="add" size={26} color="onColor" />
    </Pressable>
  );
}

interface ShortcutProps {
  label: string;
  icon: IconName;
  tint: Tint;
  href: Href;
}

function Shortcut({ label, icon, tint, href }: Readonly<ShortcutProps>): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className="min-h-14 max-w-full grow flex-row items-center gap-2.5 rounded-card bg-surface px-3 py-2 active:opacity-70"
    >
      <SolidIconTile icon={icon} tint={tint} />
      <Text variant="callout" weight="semibold" className="shrink grow">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}

/** The server sorts by status, so a section starts wherever the status changes. */
export function ManagedElectionList(): ReactElement {
  const query = useManagedElections();
  const isAdmin = useMe().data?.role === "admin";
  const elections = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderElection({ item, index }: { item: ElectionSummary; index: number }): ReactElement {
    return (
      <View className="gap-2">
        {elections[index - 1]?.status !== item.status && (
          <SectionHeader title={text.sections[item.status]} />
        )}
        <ManagedElectionCard election={item} />
      </View>
    );
  }

  return (
    <List
      data={elections}
      renderItem={renderElection}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      pagination={query}
      header={
        <>
          <TabTitle
            title={messages.common.tabs.manage}
            subtitle={text.subtitles[isAdmin ? "admin" : "officer"]}
            action={<NewElectionButton />}
          />
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          <View className="flex-row flex-wrap gap-3">
            <Shortcut label={text.listsTitle} icon="list" tint="orange" href="/manage/lists" />
            {isAdmin && (
              <Shortcut label={messages.admin.title} icon="shield" tint="indigo" href="/admin" />
            )}
          </View>
          <UnsavedElections />
        </>
      }
      empty={
        <QueryState
          query={query}
          empty={
            <EmptyState
              icon="construct-outline"
              title={text.emptyTitle}
              message={text.emptyMessage}
              action={{ label: text.createElection, onPress: openNewElection }}
            />
          }
        />
      }
    />
  );
}
