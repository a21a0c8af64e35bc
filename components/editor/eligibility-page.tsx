import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native-css/components";

import { useEligibilityCount } from "@/api/management";
import { useProfileOptions } from "@/api/profile-options";
import type { Schemas } from "@/api/types";
import { Banner, Note } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { goBack, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { toEligibilityInput } from "@/lib/election-form";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { parseMemberList } from "@/lib/member-list";

import { FilterField } from "./filter-field";

const text = messages.editor;

const FILTERS = [
  { kind: "classYear", name: "eligibility.classYears" },
  { kind: "department", name: "eligibility.departments" },
  { kind: "residenceHall", name: "eligibility.halls" },
] as const;

interface MatchCountProps {
  count: Schemas["EligibilityCount"] | undefined;
  isError: boolean;
}

function MatchCount({ count, isError }: Readonly<MatchCountProps>): ReactElement {
  const fallback = isError ? text.countUnavailable : text.counting;
  const summary = count ? text.matchCount(count.studentCount) : fallback;
  useEffect(() => announceMessage(summary), [summary]);

  return (
    <View role="status" className="flex-row items-center gap-3 pb-1">
      <IconTile icon="people" tone={count?.studentCount === 0 ? "warning" : "success"} size={40} />
      <View className="flex-1">
        <Text weight="bold" isTabular>
          {summary}
        </Text>
        {count && (
          <Text variant="caption" color="secondary">
            {text.countSources[count.hasRoster ? "roster" : "accounts"]}
          </Text>
        )}
      </View>
    </View>
  );
}

export function EligibilityPage(): ReactElement {
  const { control } = useElectionEditor().form;
  const optionsQuery = useProfileOptions();
  const values = useWatch({ control, name: "eligibility" });
  const memberText = useDebouncedValue(values.memberEmails);
  const countQuery = useEligibilityCount(
    toEligibilityInput({ ...values, memberEmails: memberText }),
  );
  const count = countQuery.data;
  const { emails, skippedLines } = parseMemberList(memberText);
  const selfReportedFields = FILTERS.filter(
    ({ kind }) => count && !count.rosterFields.includes(kind),
  ).map(({ kind }) => text.selfReportedFields[kind]);

  return (
    <Page
      title={text.whoCanVote}
      footer={
        <>
          <MatchCount count={count} isError={countQuery.isError} />
          <Button label={messages.common.done} onPress={goBack} />
        </>
      }
    >
      <OfflineBanner />
      <Text color="secondary" className="px-2">
        {text.filterHint}
      </Text>
      <QueryState query={optionsQuery}>
        {(options) =>
          FILTERS.map(({ kind, name }) => (
            <FilterField
              key={kind}
              name={name}
              label={messages.manage.lists[kind].title}
              options={options
                .filter((option) => option.kind === kind && !option.isArchived)
                .map(({ value }) => value)}
            />
          ))
        }
      </QueryState>
      {selfReportedFields.length > 0 && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          title={text.selfReportedTitle}
          message={text.selfReported(selfReportedFields)}
        />
      )}
      <TextField
        control={control}
        name="eligibility.memberEmails"
        label={text.members}
        placeholder={text.membersPlaceholder}
        hint={emails.length > 0 ? text.memberCount(emails.length) : text.membersHint}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        numberOfLines={8}
      />
      {emails.length > 0 && skippedLines.length > 0 && (
        <Note icon="remove-circle-outline" text={text.skippedLines(skippedLines)} />
      )}
      {count && count.unknownMemberCount > 0 && (
        <Note
          icon="person-outline"
          text={text.unknownMembers(count.unknownMemberCount, count.hasRoster)}
        />
      )}
    </Page>
  );
}
