import { act, render, screen } from "@testing-library/react-native";

jest.mock("@expo/ui/jetpack-compose", () => ({ Host: "Host", ModalBottomSheet: "Sheet" }));

const { NativeSheet } = jest.requireActual("./native-sheet.android");

function buildSheet(isPresented: boolean) {
  return <NativeSheet isPresented={isPresented} />;
}

/** Returns the function that ends the sheet's hide animation. */
function renderHidingSheet() {
  let finishHiding: () => void;
  const hiding = new Promise<void>((resolve) => (finishHiding = resolve));
  render(buildSheet(true), { createNodeMock: () => ({ hide: () => hiding }) });
  screen.rerender(buildSheet(false));
  return () => act(async () => finishHiding());
}

it("opens at its full height", () => {
  render(buildSheet(true));

  expect(screen.UNSAFE_getByType("Sheet").props.skipPartiallyExpanded).toBe(true);
});

it("stays mounted until it has slid away", async () => {
  const finishHiding = renderHidingSheet();
  expect(screen.toJSON()).not.toBeNull();

  await finishHiding();

  expect(screen.toJSON()).toBeNull();
});

it("mounts again when it was reopened while sliding away", async () => {
  const finishHiding = renderHidingSheet();
  const hiddenSheet = screen.UNSAFE_getByType("Sheet");
  screen.rerender(buildSheet(true));

  await finishHiding();

  expect(screen.UNSAFE_getByType("Sheet") === hiddenSheet).toBe(false);
});
