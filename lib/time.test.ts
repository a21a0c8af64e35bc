import {
  formatAge,
  formatDateTimeRange,
  formatDuration,
  getDayOffset,
  getWallClock,
  getZoneLabel,
  HOUR_MS,
} from "./time";

const CHICAGO = "America/Chicago";
// No phone or test machine is expected to be in this zone, whose offset is +12:45 or +13:45.
const CHATHAM = "Pacific/Chatham";

function formatWallClock(instant: string, timeZone: string) {
  return getWallClock(instant, timeZone).format("YYYY-MM-DD HH:mm");
}

it.each([
  ["winter", "2027-01-11T15:00:00Z", "2027-01-11 09:00"],
  ["summer", "2027-07-12T14:00:00Z", "2027-07-12 09:00"],
  ["the minute before daylight saving starts", "2027-03-14T07:59:00Z", "2027-03-14 01:59"],
  ["the minute that daylight saving starts", "2027-03-14T08:00:00Z", "2027-03-14 03:00"],
  ["the hour after noon", "2027-01-11T18:30:00Z", "2027-01-11 12:30"],
  ["the evening", "2027-01-12T02:00:00Z", "2027-01-11 20:00"],
  ["the hour after midnight", "2027-01-11T06:30:00Z", "2027-01-11 00:30"],
])("reads the campus wall clock in %s", (_, instant, expected) => {
  expect(formatWallClock(instant, CHICAGO)).toBe(expected);
});

it("counts calendar days in the campus time zone", () => {
  expect(getDayOffset("2027-01-12T05:00:00Z", CHICAGO, "2027-01-11T15:00:00Z")).toBe(0);
});

it("labels the campus time zone when the phone is in another", () => {
  expect(getZoneLabel("2027-01-11T15:00:00Z", CHATHAM)).toBe("GMT+13:45");
});

it("omits the label when the phone is in the campus time zone", () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  expect(getZoneLabel("2027-01-11T15:00:00Z", timeZone)).toBeNull();
});

it("labels a range once when both ends share the zone label", () => {
  const start = "2027-01-10T19:15:00Z";

  expect(formatDateTimeRange(start, "2027-01-13T06:15:00Z", CHATHAM, start)).toBe(
    "Jan 11, 9:00 AM to Jan 13, 8:00 PM GMT+13:45",
  );
});

it("rounds a remaining duration down", () => {
  expect(formatDuration(2 * HOUR_MS - 1)).toBe("1 hour");
});

it.each([
  ["2027-01-11T14:59:30Z", "Now"],
  ["2027-01-11T14:55:00Z", "5m"],
  ["2027-01-11T13:00:00Z", "2h"],
  ["2027-01-08T15:00:00Z", "Fri"],
  ["2027-01-02T15:00:00Z", "Jan 2"],
  ["2026-11-19T15:00:00Z", "Nov 19, 2026"],
])("formats the age of %s as %s", (instant, expected) => {
  expect(formatAge(instant, CHICAGO, "2027-01-11T15:00:00Z")).toBe(expected);
});
