import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { setScreenCaptureBlocked } from "./screen-capture";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

const expectedCallCount = Platform.OS === "android" ? 1 : 0;

it("blocks screen capture on Android only", () => {
  setScreenCaptureBlocked(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it("allows screen capture again on Android only", () => {
  setScreenCaptureBlocked(false);

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
});
