import { router } from "expo-router";
import type { ReactElement } from "react";

import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

const text = messages.admin;

export function AdminHome(): ReactElement {
  return (
    <Page>
      <PageTitle title={text.title} subtitle={text.subtitle} />
      <RowGroup>
        <Row
          icon="key"
          tint="indigo"
          label={text.roles}
          description={text.rolesDescription}
          onPress={() => router.push("/admin/roles")}
        />
        <Row
          icon="at"
          tint="blue"
          label={text.domains}
          description={text.domainsDescription}
          onPress={() => router.push("/admin/domains")}
        />
        <Row
          icon="people"
          tint="green"
          label={text.roster}
          description={text.rosterDescription}
          onPress={() => router.push("/admin/roster")}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="list"
          tint="gray"
          label={messages.manage.activityLog}
          description={text.activityDescription}
          onPress={() => router.push("/admin/activity")}
        />
      </RowGroup>
    </Page>
  );
}
