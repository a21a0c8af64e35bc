import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp, renderWithProviders, services } from "@/test";

import { BottomSheet } from "./bottom-sheet";
import { Text } from "./text";

// As on a phone, the content stays on screen while a dismissed sheet slides away.
jest.mock("./native-sheet", () => ({ NativeSheet: "NativeSheet" }));
// The icon font would finish loading after a synchronous test has ended.
jest.mock("./icon", () => ({ Icon: "Icon" }));

function buildSheet(title: string, isOpen = true) {
  return (
    <BottomSheet key={title} isOpen={isOpen} title={title} onClose={() => {}}>
      <Text>Body of {title}</Text>
    </BottomSheet>
  );
}

function getNativeSheet() {
  return screen.UNSAFE_getByType("NativeSheet");
}

it("dismisses the native sheet, without unmounting it, when its screen unmounts", () => {
  renderWithProviders(buildSheet("Discard"));

  screen.rerender(<></>);

  expect(getNativeSheet().props.isPresented).toBe(false);
});

it("keeps the content but ignores touches while the sheet slides away", () => {
  renderWithProviders(buildSheet("Discard"));

  screen.rerender(buildSheet("Discard", false));

  expect(screen.getByText("Body of Discard")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByProps({ accessibilityViewIsModal: true }).props.style).toEqual({
    pointerEvents: "none",
  });
});

it("keeps the native sheet presented when one sheet replaces another", () => {
  renderWithProviders(buildSheet("Publish"));

  screen.rerender(buildSheet("Problems"));

  expect(screen.getByText("Body of Problems")).toBeOnTheScreen();
  expect(getNativeSheet().props.isPresented).toBe(true);
});

it("stays open when a closed sheet renders beside it", () => {
  renderWithProviders(<>{[buildSheet("Publish"), buildSheet("Delete", false)]}</>);

  expect(getNativeSheet().props.isPresented).toBe(true);
});

it("closes when a tapped alert opens another screen", async () => {
  renderApp("/profile");
  fireEvent.press(await screen.findByRole("button", { name: /Dark mode/ }));

  await act(async () => services.tapNotification({ notificationId: "key", electionId: "id" }));

  expect(getNativeSheet().props.isPresented).toBe(false);
});
