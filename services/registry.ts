import type { Services } from "./types";

let registeredServices: Services | undefined;

export function setServices(services: Services): void {
  registeredServices = services;
}

/** For code outside React: stores, the API client and the background task. */
export function getServices(): Services {
  if (!registeredServices) {
    throw new Error("getServices() was called before registerApp(services).");
  }
  return registeredServices;
}
