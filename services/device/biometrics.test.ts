import * as LocalAuthentication from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication");

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const library = jest.mocked(LocalAuthentication);

it("reports no kind when the phone has a sensor but nothing is enrolled", async () => {
  library.isEnrolledAsync.mockResolvedValue(false);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([FINGERPRINT]);

  expect(await biometrics.getEnrolledKind()).toBeNull();
});

it.each([
  [FINGERPRINT, "fingerprint"],
  [FACIAL_RECOGNITION, "face"],
])("reports sensor type %i as %s", async (type, expectedKind) => {
  library.isEnrolledAsync.mockResolvedValue(true);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

  expect(await biometrics.getEnrolledKind()).toBe(expectedKind);
});

it("prompts without offering the phone's passcode", async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate("Unlock")).toBe("success");
  expect(library.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock", disableDeviceFallback: true }),
  );
});

it.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["not_enrolled", "unavailable"],
  ["not_available", "unavailable"],
  ["lockout", "failed"],
  ["authentication_failed", "failed"],
] as const)("reports the error %s as %s", async (error, expectedResult) => {
  library.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate("Unlock")).toBe(expectedResult);
});
