import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { useRosterStatus } from "@/api/admin";
import { ApiError, getErrorMessage } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { CollapsibleRows } from "@/components/election/collapsible-rows";
import { UploadProgress } from "@/components/manage/upload-progress";
import { Banner, Note } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { Row, RowGroup } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { useRosterUpload } from "@/hooks/use-roster-upload";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { RosterPreview } from "./roster-preview";

const text = messages.admin;

function RosterStatus({
  studentCount,
  importedAt,
  fields,
}: Readonly<Schemas["RosterStatus"]>): ReactElement {
  const { formatFullDateTime } = useCampusTime();

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon="people" tone={importedAt ? "success" : "neutral"} />
          <View className="flex-1">
            <Text variant="heading" isTabular>
              {importedAt ? text.studentCount(studentCount) : text.noRosterTitle}
            </Text>
            {importedAt ? (
              <Text variant="caption" color="secondary">
                {text.importedAt(formatFullDateTime(importedAt))}
              </Text>
            ) : null}
          </View>
        </View>
        <Divider />
        <Text variant="callout" color="secondary">
          {importedAt
            ? text.suppliedFields(fields.map((field) => text.rosterFields[field]))
            : text.noRosterMessage}
        </Text>
      </Card>
      {importedAt ? (
        <RowGroup>
          <Row
            icon="person-add"
            tint="blue"
            label={text.addStudent}
            onPress={() => router.push("/admin/roster/student")}
          />
        </RowGroup>
      ) : null}
    </>
  );
}

function Refusal({ fileName, error }: Readonly<{ fileName: string; error: Error }>): ReactElement {
  const problems = (error instanceof ApiError && error.body.problems) || [];
  useEffect(() => announceMessage(getErrorMessage(error)), [error]);

  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={text.refusedTitle(fileName)}
        message={getErrorMessage(error)}
      />
      {problems.length > 0 && (
        <CollapsibleRows
          title={text.problems}
          items={problems}
          collapsedCount={10}
          renderRow={(problem) => (
            <Row
              key={problems.indexOf(problem)}
              label={problem.rowNumbers?.length ? text.rowNumbers(problem.rowNumbers) : fileName}
              description={problem.message}
              isEmphasized
            />
          )}
        />
      )}
    </>
  );
}

export function RosterPage(): ReactElement {
  const query = useRosterStatus();
  const upload = useRosterUpload();
  if (upload.preview) return <RosterPreview preview={upload.preview} upload={upload} />;

  return (
    <Page
      onRefresh={query.refetch}
      footer={
        upload.isPreviewing ? (
          <UploadProgress percent={upload.percent} processingLabel={text.checkingFile} />
        ) : (
          <Button
            label={upload.previewError ? text.chooseAnotherFile : text.chooseFile}
            icon="document-attach-outline"
            onPress={upload.pickFile}
          />
        )
      }
    >
      <PageTitle title={text.roster} subtitle={text.rosterDescription} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {upload.previewError && (
        <Refusal fileName={upload.fileName ?? ""} error={upload.previewError} />
      )}
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {(status) => <RosterStatus {...status} />}
      </QueryState>
      <RowGroup title={text.fileFormat}>
        <Row icon="grid-outline" label={text.fileType} description={text.fileTypeDescription} />
        <Row
          icon="checkmark-circle-outline"
          label={text.requiredColumns}
          description={text.requiredColumnsDescription}
        />
        <Row
          icon="add-circle-outline"
          label={text.optionalColumns}
          description={text.optionalColumnsDescription}
        />
      </RowGroup>
      <Note icon="eye-outline" text={text.previewNote} />
    </Page>
  );
}
