import { fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderApp, services } from "@/test";

describe("when a screen throws while rendering", () => {
  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    mockApi({ "GET /me/passkeys": { items: [null] } });
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it("reports the error", async () => {
    renderApp("/account/passkeys");

    await screen.findByText("Something went wrong");

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it("leads back to Elections", async () => {
    renderApp("/account/passkeys");

    fireEvent.press(await screen.findByRole("button", { name: "Go to Elections" }));

    await screen.findByRole("heading", { name: "Elections" });
  });
});

it("leads from an unknown link to Elections", async () => {
  renderApp("/no-such-page");

  fireEvent.press(await screen.findByRole("button", { name: "Go to Elections" }));

  await screen.findByRole("heading", { name: "Elections" });
});
