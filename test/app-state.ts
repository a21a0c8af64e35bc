import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function setAppState(status: AppStateStatus) {
  return act(async () => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  });
}
