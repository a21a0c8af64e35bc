import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native-css/components";

import { Note } from "@/components/ui/banner";
import { Field } from "@/components/ui/field";
import { SectionHeader } from "@/components/ui/section-header";
import { useCampusTime } from "@/hooks/use-campus-time";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { joinClassNames } from "@/lib/class-names";
import { messages } from "@/lib/i18n";
import { getZoneLabel } from "@/lib/time";
import { useServices } from "@/services";

const text = messages.editor;

interface TimeFieldProps {
  name: "startsAt" | "endsAt";
  /** Shown as an error, although a draft can be saved with it. */
  warning?: string;
}

function TimeField({ name, warning }: Readonly<TimeFieldProps>): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone, formatFullDateTime } = useCampusTime();
  const { control } = useElectionEditor().form;
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message ?? warning;
  const formattedValue = formatFullDateTime(field.value);
  const isPhoneInOtherZone = getZoneLabel(field.value, timeZone) !== null;

  return (
    <Field label={text[name]} hint={isPhoneInOtherZone ? formattedValue : undefined} error={error}>
      <View
        className={joinClassNames(
          "min-h-13 justify-center rounded-control border-[1.5px] bg-surface px-3.5",
          error ? "border-danger" : "border-separator",
        )}
      >
        <DateTimePicker
          label={text[name]}
          value={new Date(field.value)}
          formattedValue={formattedValue}
          timeZone={timeZone}
          // A picker keeps the seconds of its previous value, which it does not show.
          onChange={(date) => field.onChange(dayjs.utc(date).startOf("minute").toISOString())}
        />
      </View>
    </Field>
  );
}

export function ScheduleFields(): ReactElement {
  const { timeZone } = useCampusTime();
  const { control } = useElectionEditor().form;
  const [startsAt, endsAt] = useWatch({ control, name: ["startsAt", "endsAt"] });
  const isOrdered = Date.parse(startsAt) < Date.parse(endsAt);

  return (
    <>
      <SectionHeader title={text.schedule} />
      <TimeField name="startsAt" />
      <TimeField name="endsAt" warning={isOrdered ? undefined : text.endBeforeStart} />
      <Note icon="globe-outline" text={text.campusTime(timeZone)} />
    </>
  );
}
