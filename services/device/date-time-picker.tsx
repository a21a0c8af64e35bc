import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Pressable, Text, View } from "react-native-css/components";

import type { DateTimePickerProps } from "../types";

function IosDateTimePicker({
  label,
  value,
  timeZone,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <View className="min-h-11 items-start justify-center">
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        value={value}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has one dialog for a date and another for a time. Dismissing either changes nothing. */
function AndroidDateTimePicker({
  label,
  value,
  formattedValue,
  timeZone,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      timeZoneName: timeZone,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      timeZoneName: timeZone,
      minimumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedValue}`}
      onPress={openDateDialog}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text className="text-body text-foreground">{formattedValue}</Text>
    </Pressable>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;
