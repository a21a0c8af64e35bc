import type { ReactElement } from "react";

import { TopicGroup } from "@/components/account/topic-group";
import { Page, PageTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

const { title, intro, steps, data, limits } = messages.secrecy;

export default function SecrecyScreen(): ReactElement {
  return (
    <Page>
      <PageTitle title={title} subtitle={intro} />
      <TopicGroup
        title={steps.title}
        tone="info"
        topics={[
          { icon: "lock-closed", ...steps.sealed },
          { icon: "shuffle", ...steps.shuffled },
          { icon: "stats-chart", ...steps.counted },
        ]}
      />
      <TopicGroup
        title={data.title}
        tone="success"
        topics={[
          { icon: "person", ...data.profile },
          { icon: "receipt", ...data.participation },
          { icon: "phone-portrait", ...data.draft },
          { icon: "bug", ...data.crashes },
          { icon: "trash", ...data.deletion },
        ]}
      />
      <TopicGroup
        title={limits.title}
        tone="warning"
        topics={[
          { icon: "people", ...limits.unanimous },
          { icon: "list", ...limits.ranking },
          { icon: "server", ...limits.server },
        ]}
      />
    </Page>
  );
}
