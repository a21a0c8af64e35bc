import { useConfig } from "@/api/config";
import { useNow } from "@/hooks/use-now";
import {
  formatAge,
  formatDate,
  formatDateTime,
  formatFullDateTime,
  formatTime,
  type Instant,
} from "@/lib/time";

type Formatter = (instant: Instant) => string;

export interface CampusTime {
  now: number;
  timeZone: string;
  formatAge: Formatter;
  formatDate: Formatter;
  formatDateTime: Formatter;
  formatFullDateTime: Formatter;
  formatTime: Formatter;
}

/** Returns the formatters of lib/time bound to the campus time zone and the current time. */
export function useCampusTime(): CampusTime {
  const now = useNow();
  // Until the configuration loads, times are in UTC and carry that label.
  const timeZone = useConfig().data?.campusTimeZone ?? "UTC";

  return {
    now,
    timeZone,
    formatAge: (instant) => formatAge(instant, timeZone, now),
    formatDate: (instant) => formatDate(instant, timeZone, now),
    formatDateTime: (instant) => formatDateTime(instant, timeZone, now),
    formatFullDateTime: (instant) => formatFullDateTime(instant, timeZone),
    formatTime: (instant) => formatTime(instant, timeZone),
  };
}
