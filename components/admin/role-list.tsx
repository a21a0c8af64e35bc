import { useState, type ReactElement } from "react";

import { useUserSearch } from "@/api/admin";
import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { Input } from "@/components/ui/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useSheet } from "@/hooks/use-sheet";
import { messages } from "@/lib/i18n";

import { RoleSheet } from "./role-sheet";

const text = messages.admin;

export function RoleList(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const email = useDebouncedValue(searchText.trim());
  const query = useUserSearch(email);
  const sheet = useSheet<Schemas["UserSummary"]>();

  return (
    <Page onRefresh={query.refetch}>
      <PageTitle title={text.roles} subtitle={text.rolesSubtitle} />
      <OfflineBanner />
      <Input
        label={text.searchUsers}
        placeholder={text.searchUsers}
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<EmptyState icon="search" title={text.noUsersTitle} message={text.noUsersMessage} />}
      >
        {({ items }) => (
          <RowGroup title={email ? text.matches : text.staff}>
            {items.map((user) => (
              <Row
                key={user.id}
                leading={<Avatar name={user.displayName ?? user.email} size={40} />}
                label={user.displayName ?? user.email}
                description={[text.roleNames[user.role], user.displayName && user.email]
                  .filter(Boolean)
                  .join("\n")}
                isEmphasized
                onPress={() => sheet.open(user)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <RoleSheet sheet={sheet} />
    </Page>
  );
}
