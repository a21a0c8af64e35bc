export { useServices } from "./context";
export { getServices } from "./registry";
export type * from "./types";
