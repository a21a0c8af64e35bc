import { createHash } from "node:crypto";

/** A number from 0 up to 1 that depends only on `keys`, so that every seeded campus is the same. */
export function getRandomFraction(...keys: (string | number)[]): number {
  return createHash("sha256").update(keys.join(":")).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], ...keys: (string | number)[]): Item {
  return items[Math.floor(getRandomFraction(...keys) * items.length)]!;
}
