import { get } from "react-native-passkeys";

import { passkeys } from "./passkeys";

jest.mock("react-native-passkeys", () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: jest.fn(),
}));

const OPTIONS = { challenge: "Y2hhbGxlbmdl", rpId: "vote.example.edu" };

it("omits the null members of a native credential", async () => {
  const credential = { id: "aWQ", clientExtensionResults: null, response: { userHandle: null } };
  jest.mocked(get).mockResolvedValue(credential as never);

  expect(await passkeys.getCredential(OPTIONS)).toEqual({ id: "aWQ", response: {} });
});

it.each([
  ["iOS", { code: "ERR_USER_CANCELLED", message: "User cancelled the passkey interaction" }],
  ["Android", { code: "Passkey Get", message: "UserCancelled" }],
])("returns null for a cancellation as %s reports it", async (_platform, error) => {
  jest.mocked(get).mockRejectedValue(error);

  expect(await passkeys.getCredential(OPTIONS)).toBeNull();
});

it("rejects on any other failure", async () => {
  jest.mocked(get).mockRejectedValue(new Error("NotConfigured"));

  await expect(passkeys.getCredential(OPTIONS)).rejects.toThrow("NotConfigured");
});
