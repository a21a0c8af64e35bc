import { formatList, getInitials } from "./format";

it.each([
  ["Mei Tanaka", "MT"],
  ["  ana maria de la cruz ", "AC"],
  ["Émile", "É"],
  ["🎉 李明", "李"],
  ["🎉", ""],
])("takes the initials of %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [["A"], "A"],
  [["A", "B"], "A and B"],
  [["A", "B", "C"], "A, B and C"],
])("joins %j as a sentence does", (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
