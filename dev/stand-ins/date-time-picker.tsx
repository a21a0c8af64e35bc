import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";
import type { ReactElement } from "react";

import type { DateTimePickerProps } from "@/services/types";

dayjs.extend(utc);
dayjs.extend(timezone);

const INPUT_FORMAT = "YYYY-MM-DDTHH:mm";

export function DateTimePicker({
  label,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={dayjs(value).tz(timeZone).format(INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value) {
          onChange(dayjs.tz(target.value, timeZone).toDate());
        }
      }}
      style={{
        minHeight: 44,
        minWidth: 0,
        width: "100%",
        border: 0,
        background: "none",
        color: "CanvasText",
        font: "16px system-ui",
      }}
    />
  );
}
