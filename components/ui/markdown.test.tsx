import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderWithProviders } from "@/test";

import { Markdown } from "./markdown";

function pressLink(url: string) {
  const openUrl = jest.spyOn(Linking, "openURL").mockClear().mockResolvedValue(undefined);
  renderWithProviders(<Markdown source={`[Bylaws](${url})`} />);
  fireEvent.press(screen.getByText("Bylaws"));
  return openUrl;
}

it.each(["https://example.edu/bylaws", "mailto:elections@example.edu"])("opens %s", (url) => {
  expect(pressLink(url)).toHaveBeenCalledWith(url);
});

it.each(["http://example.edu", "tel:5550100", "hustings://profile"])("does not open %s", (url) => {
  expect(pressLink(url)).not.toHaveBeenCalled();
});

it("shows HTML as text", () => {
  renderWithProviders(<Markdown source="<b>Bold</b>" />);

  expect(screen.getByText("<b>Bold</b>")).toBeOnTheScreen();
});

it("loads no remote image", () => {
  renderWithProviders(<Markdown source="![Logo](https://example.edu/logo.png)" />);

  expect(JSON.stringify(screen.toJSON())).not.toContain("logo.png");
});
