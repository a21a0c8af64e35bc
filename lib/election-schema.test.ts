import { CONFIG } from "@/test/builders";

import { createElectionValues, type ElectionValues } from "./election-form";
import { createElectionSchema } from "./election-schema";

const schema = createElectionSchema({ ...CONFIG.limits, title: 5, memberCount: 2 });
const VALUES = { ...createElectionValues(Date.now(), "UTC"), title: "Vote" };

function getMessages(overrides: Partial<ElectionValues>) {
  const result = schema.safeParse({ ...VALUES, ...overrides });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

function getMemberMessages(memberEmails: string) {
  return getMessages({ eligibility: { ...VALUES.eligibility, memberEmails } });
}

it("accepts a draft that has only a title", () => {
  expect(getMessages({})).toEqual([]);
});

it("rejects a title of spaces", () => {
  expect(getMessages({ title: "  " })).toEqual(["Give the election a title."]);
});

it("rejects text over the configured limit", () => {
  expect(getMessages({ title: "Voting" })).toEqual(["Use 5 characters or fewer."]);
});

it("counts an emoji as one character", () => {
  expect(getMessages({ title: "🎓🎓🎓🎓🎓" })).toEqual([]);
});

it("rejects member text without an address, which would remove the filter", () => {
  expect(getMemberMessages("Ada Obi\nBen Cho")).toEqual([expect.stringContaining("no e-mail")]);
});

it("names a malformed member address", () => {
  expect(getMemberMessages("ada@example.edu ben@")).toEqual(["Fix or remove “ben@”."]);
});

it("rejects more members than the configured limit", () => {
  expect(getMemberMessages("a@x.edu b@x.edu c@x.edu")).toEqual(["A list holds up to 2 addresses."]);
});

it.each(["0", "101", "12.5", "ten"])("rejects a minimum turnout of %s", (minimumTurnoutPercent) => {
  expect(getMessages({ type: "initiative", minimumTurnoutPercent })).toHaveLength(1);
});
