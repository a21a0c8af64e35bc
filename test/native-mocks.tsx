import "react-native-gesture-handler/jestSetup";

import type { ReactNode } from "react";
import { ScrollView } from "react-native";

process.env.EXPO_PUBLIC_API_URL = "http://localhost:8080";

// React Native's mock has no native tag, which Reanimated takes for a ref that was never attached.
ScrollView.prototype.getScrollableNode = () => 1;

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The sheet is a SwiftUI or Compose view, which renders nothing that a test can find.
jest.mock("@/components/ui/native-sheet", () => ({
  NativeSheet: (props: { isPresented: boolean; children: ReactNode }) =>
    props.isPresented ? props.children : null,
}));

jest.mock("@expo/ui", () => ({
  RNHostView: (props: { children: ReactNode }) => props.children,
}));

// FlashList's own jestSetup.js does this too, but also replaces FlashList with a missing export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
