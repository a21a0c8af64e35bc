export * from "./builders";
export * from "./fake-web-socket";
export * from "./mock-api";
export * from "./render";
export { services } from "./services";
