const numberFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a value from 0 to 100 with one decimal: "41.6%". */
export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

/** Formats a count with its noun: "1 question", "1,200 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins items as a sentence does: "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: "and" | "or" = "and"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items.at(-1)}`;
}

/** Splits a receipt code into two groups of four: "7KQ4 M9XD". */
export function formatReceiptCode(receiptCode: string): string {
  return `${receiptCode.slice(0, 4)} ${receiptCode.slice(4)}`;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join("").toUpperCase();
}

const voteFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 5 });

/**
 * Formats votes, which have up to five decimals under STV. Two are kept, by truncation, so that a
 * total just under the quota never appears to reach it.
 */
export function formatVotes(votes: number): string {
  const text = voteFormat.format(votes);
  return votes < 0.01 ? text : text.replace(/(\.\d\d)\d+$/, "$1");
}
