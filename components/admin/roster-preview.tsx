import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { CollapsibleRows } from "@/components/election/collapsible-rows";
import { UploadProgress } from "@/components/manage/upload-progress";
import { Banner, Note } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Row } from "@/components/ui/row";
import { Page, PageTitle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { useBackHandler } from "@/hooks/use-back-handler";
import type { RosterUpload } from "@/hooks/use-roster-upload";
import { playHaptic, showToast } from "@/lib/feedback";
import { formatNumber } from "@/lib/format";
import { messages } from "@/lib/i18n";

const text = messages.admin;

interface Difference {
  title: string;
  tone: Tone;
  count: number;
  /** The first of the `count` rows. */
  rows: { label: string; description: string }[];
}

function describeStudent(student: Schemas["RosterStudent"]): Difference["rows"][number] {
  const { email, name, studentId, classYear, department, residenceHall } = student;
  const details = [name, studentId, classYear, department, residenceHall];
  return { label: email, description: details.filter(Boolean).join(" · ") };
}

function describeChange({ email, changes }: Schemas["RosterChange"]): Difference["rows"][number] {
  const fieldNames: Record<string, string> = text.rosterFields;
  const lines = changes.map(({ field, from, to }) =>
    text.fieldChange(fieldNames[field] ?? field, from, to),
  );
  return { label: email, description: lines.join("\n") };
}

function listDifferences(preview: Schemas["RosterImport"]): Difference[] {
  return [
    {
      title: text.additions,
      tone: "success",
      count: preview.additionCount,
      rows: preview.additions.map(describeStudent),
    },
    {
      title: text.changes,
      tone: "info",
      count: preview.changeCount,
      rows: preview.changes.map(describeChange),
    },
    {
      title: text.removals,
      tone: "danger",
      count: preview.removalCount,
      rows: preview.removals.map(describeStudent),
    },
  ];
}

function DifferenceRows({ title, count, rows }: Readonly<Difference>): ReactElement | null {
  if (count === 0) return null;
  return (
    <>
      <CollapsibleRows
        title={title}
        items={rows}
        collapsedCount={3}
        renderRow={(row) => <Row key={row.label} {...row} />}
      />
      {count > rows.length && (
        <Note icon="information-circle-outline" text={text.firstRows(rows.length, count)} />
      )}
    </>
  );
}

interface RosterPreviewProps {
  preview: Schemas["RosterImport"];
  upload: RosterUpload;
}

export function RosterPreview({ preview, upload }: Readonly<RosterPreviewProps>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const differences = listDifferences(preview);
  useBackHandler(upload.reset);

  function finishImport(): void {
    setIsConfirming(false);
    playHaptic("success");
    showToast(text.imported);
    upload.reset();
  }

  return (
    <Page
      title={text.previewTitle}
      leading="close"
      onBack={upload.reset}
      footer={<Button label={text.import} onPress={() => setIsConfirming(true)} />}
    >
      <PageTitle
        title={upload.fileName ?? text.roster}
        subtitle={text.previewSubtitle(preview.studentCount)}
      />
      <Card className="flex-row flex-wrap gap-3">
        {differences.map(({ title, tone, count }) => (
          <View key={title} accessible className="grow items-center">
            <Text variant="title" color={count > 0 ? tone : "secondary"} isTabular>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="secondary">
              {title}
            </Text>
          </View>
        ))}
      </Card>
      {differences.every(({ count }) => count === 0) && (
        <Banner tone="success" icon="checkmark-circle-outline" message={text.noDifferences} />
      )}
      {differences.map((difference) => (
        <DifferenceRows key={difference.title} {...difference} />
      ))}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => upload.importFile(finishImport)}
        title={text.importTitle}
        message={text.importMessage(preview.studentCount, preview.removalCount)}
        confirmLabel={text.importConfirm}
        isLoading={upload.isImporting}
        error={upload.importError}
      >
        {upload.isImporting && (
          <UploadProgress percent={upload.percent} processingLabel={text.importing} />
        )}
      </ConfirmSheet>
    </Page>
  );
}
