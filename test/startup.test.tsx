import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test";

it("opens Sign in when no session is stored", async () => {
  const app = renderApp("/", { user: null });

  await screen.findByRole("button", { name: "Send code" });

  expect(app.getPathname()).toBe("/sign-in");
});

it("opens Elections when a session is stored", async () => {
  const app = renderApp("/");

  await screen.findByRole("heading", { name: "Elections" });

  expect(app.getPathname()).toBe("/");
});
