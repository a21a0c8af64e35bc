import { buildElection } from "@/test/election-builders";

import { describeSchedule } from "./election";

// Friday, 12:00 in the campus time zone.
const clock = { now: Date.parse("2027-02-05T18:00:00Z"), timeZone: "America/Chicago" };

it("names the weekday and campus time at which a scheduled election opens", () => {
  const election = buildElection({ status: "scheduled", startsAt: "2027-02-08T15:00:00Z" });

  expect(describeSchedule(election, clock)).toMatch(/^Opens Mon 9:00 AM/);
});

it("counts down the last day of an open election", () => {
  const election = buildElection({ endsAt: "2027-02-05T23:30:00Z" });

  expect(describeSchedule(election, clock)).toBe("Closes in 5 hours");
});

it("dates a closed election in the campus time zone", () => {
  const election = buildElection({ status: "closed", endsAt: "2027-02-04T02:00:00Z" });

  expect(describeSchedule(election, clock)).toBe("Closed Feb 3");
});
