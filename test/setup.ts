import { cleanup, configure } from "@testing-library/react-native";
import type { StateCreator, StoreApi } from "zustand";

import { setServices } from "@/services/registry";

import { resetApi } from "./mock-api";
import { resetServices, services } from "./services";

const mockStores = new Set<StoreApi<unknown>>();

// Records each store, so that no test sees the state of an earlier one.
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  function createRecordedStore(creator: StateCreator<unknown>) {
    const store = zustand.create(creator);
    mockStores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: (creator?: StateCreator<unknown>) =>
      creator ? createRecordedStore(creator) : createRecordedStore,
  };
});

configure({ asyncUtilTimeout: 10_000 });
setServices(services);

beforeEach(() => {
  resetServices();
  resetApi();
});

afterEach(() => {
  cleanup();
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  jest.useRealTimers();
});
