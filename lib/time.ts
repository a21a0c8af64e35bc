import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

import { messages } from "@/lib/i18n";

dayjs.extend(utc);

/** An RFC 3339 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format a time in every row.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/**
 * Returns a UTC-mode Dayjs whose fields are the wall clock of `timeZone` at `instant`.
 *
 * The timezone plugin of dayjs parses the output of toLocaleString with `new Date`, which Hermes
 * cannot do, so this reads the numbers from Intl directly.
 */
export function getWallClock(instant: Instant, timeZone: string): Dayjs {
  const text = getWallClockFormat(timeZone).format(new Date(instant));
  const [month = 1, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
  // The 24-hour setting of iOS can override the requested hour cycle, so both forms must parse.
  const meridiem = /AM|PM/.exec(text)?.[0];
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "PM" ? 12 : 0) : hour % 24;
  return dayjs.utc(Date.UTC(year, month - 1, day, hourOfDay, minute));
}

/** The inverse of `getWallClock`. */
export function getInstant(wallClock: Dayjs, timeZone: string): Date {
  const getOffsetMs = (instantMs: number): number =>
    getWallClock(instantMs, timeZone).valueOf() - instantMs;
  // The offset may change between the first estimate and the instant, so it is read twice.
  const estimateMs = wallClock.valueOf() - getOffsetMs(wallClock.valueOf());
  return new Date(wallClock.valueOf() - getOffsetMs(estimateMs));
}

/** Returns the abbreviation of `timeZone` ("CST"), or null when the phone's clock agrees with it. */
export function getZoneLabel(instant: Instant, timeZone: string): string | null {
  const pattern = "YYYY-MM-DD HH:mm";
  if (getWallClock(instant, timeZone).format(pattern) === dayjs(instant).format(pattern)) {
    return null;
  }
  const format = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "short" });
  return format.format(new Date(instant)).split(/\s/).at(-1) ?? timeZone;
}

function appendZoneLabel(text: string, instant: Instant, timeZone: string): string {
  const label = getZoneLabel(instant, timeZone);
  return label ? `${text} ${label}` : text;
}

/** Returns the number of calendar days in `timeZone` from `now` to `instant`. */
export function getDayOffset(instant: Instant, timeZone: string, now: Instant): number {
  const today = getWallClock(now, timeZone).startOf("day");
  return getWallClock(instant, timeZone).startOf("day").diff(today, "day");
}

/** "Feb 5", with the year when it is not the current one. */
export function formatDate(instant: Instant, timeZone: string, now: Instant): string {
  const wallClock = getWallClock(instant, timeZone);
  const isThisYear = wallClock.year() === getWallClock(now, timeZone).year();
  return wallClock.format(isThisYear ? "MMM D" : "MMM D, YYYY");
}

/** "9:00 AM", with a zone label when the phone is in another zone. */
export function formatTime(instant: Instant, timeZone: string): string {
  return appendZoneLabel(getWallClock(instant, timeZone).format("h:mm A"), instant, timeZone);
}

/** "Mon 9:00 AM" within the coming week, otherwise "Feb 5, 9:00 AM". */
export function formatDateTime(instant: Instant, timeZone: string, now: Instant): string {
  const dayOffset = getDayOffset(instant, timeZone, now);
  const day =
    dayOffset >= 0 && dayOffset < 7
      ? getWallClock(instant, timeZone).format("ddd")
      : `${formatDate(instant, timeZone, now)},`;
  return `${day} ${formatTime(instant, timeZone)}`;
}

/** "Feb 5, 9:00 AM to Feb 7, 8:00 PM". A zone label that both ends share appears once. */
export function formatDateTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
  now: Instant,
): string {
  const startTime =
    getZoneLabel(start, timeZone) === getZoneLabel(end, timeZone)
      ? getWallClock(start, timeZone).format("h:mm A")
      : formatTime(start, timeZone);
  return messages.common.range(
    `${formatDate(start, timeZone, now)}, ${startTime}`,
    `${formatDate(end, timeZone, now)}, ${formatTime(end, timeZone)}`,
  );
}

/** "Mon, Feb 5, 2027, 9:00 AM", for records and editors, where a weekday alone is ambiguous. */
export function formatFullDateTime(instant: Instant, timeZone: string): string {
  const day = getWallClock(instant, timeZone).format("ddd, MMM D, YYYY");
  return `${day}, ${formatTime(instant, timeZone)}`;
}

/** "5 hours" or "12 minutes", rounded down so that a deadline never looks later than it is. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= HOUR_MS) return messages.common.hours(Math.floor(durationMs / HOUR_MS));
  if (durationMs >= MINUTE_MS) return messages.common.minutes(Math.floor(durationMs / MINUTE_MS));
  return messages.common.underOneMinute;
}

/** "Now", "5m", "2h", "Mon" or "Feb 5", for a past instant. */
export function formatAge(instant: Instant, timeZone: string, now: Instant): string {
  const ageMs = dayjs(now).diff(instant);
  if (ageMs < MINUTE_MS) return messages.common.now;
  if (ageMs < HOUR_MS) return messages.common.minutesShort(Math.floor(ageMs / MINUTE_MS));
  if (ageMs < DAY_MS) return messages.common.hoursShort(Math.floor(ageMs / HOUR_MS));
  if (getDayOffset(instant, timeZone, now) > -7)
    return getWallClock(instant, timeZone).format("ddd");
  return formatDate(instant, timeZone, now);
}
