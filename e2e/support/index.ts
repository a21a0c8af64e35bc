export { createIdParams, getData, type Schemas } from "@/dev/support/api";

export * from "./builders";
export type { Campus, ElectionOptions } from "./campus";
export { defineScreen } from "./define-screen";
export { expect, test } from "./fixtures";
export type { Phone } from "./phone";
