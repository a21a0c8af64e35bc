import { parseMemberList } from "./member-list";

it.each([
  ["one per line", "ada@example.edu\r\nben@example.edu\r\n"],
  ["commas and semicolons", "ada@example.edu, ben@example.edu;"],
  ["a mail's To line", '"Obi, Ada" <ada@example.edu>; Ben Cho <ben@example.edu>'],
  ["spreadsheet rows", "Ada\tADA@Example.edu\t2028\nBen\tben@example.edu\t2029"],
  ["links and quotes", "mailto:ada@example.edu 'ben@example.edu'."],
  ["a repeated address", "ada@example.edu ben@example.edu Ada@example.edu"],
])("reads addresses from %s", (_format, text) => {
  expect(parseMemberList(text).emails).toEqual(["ada@example.edu", "ben@example.edu"]);
});

it("keeps an apostrophe inside an address", () => {
  expect(parseMemberList("o'brien@example.edu").emails).toEqual(["o'brien@example.edu"]);
});

it("reports a word that has an @ and is not an address", () => {
  expect(parseMemberList("ada@example.edu ben@").malformedEmails).toEqual(["ben@"]);
});

it("reports each line without an address", () => {
  const { skippedLines } = parseMemberList("Email\n\nada@example.edu\nben.example.edu");

  expect(skippedLines).toEqual(["Email", "ben.example.edu"]);
});
