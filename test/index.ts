export * from "./builders";
export * from "./mock-api";
export * from "./render";
export { services } from "./services";
