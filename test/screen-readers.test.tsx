import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { useConnectionStore } from "@/store/connection";
import { renderApp } from "@/test";

it("names a switch with the prop that the native view reads", async () => {
  renderApp("/account/notifications");

  const control = await screen.findByLabelText("New elections");

  expect(control.props.accessibilityLabel).toBe("New elections");
});

it("gives a segment a role that the platform announces", async () => {
  renderApp("/");

  const role = Platform.OS === "ios" ? "button" : "tab";

  expect(await screen.findByRole(role, { name: "Open", selected: true })).toBeOnTheScreen();
});

it("announces the loss of the connection", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  renderApp("/");
  await screen.findByText("No elections yet.");

  act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(announce).toHaveBeenCalledWith("Offline");
});
