import * as LocalAuthentication from "expo-local-authentication";

import { messages } from "@/lib/i18n";

import type { BiometricKind, BiometricResult, Biometrics } from "../types";

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  user_cancel: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  user_fallback: "cancelled",
  not_available: "unavailable",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

async function getEnrolledKind(): Promise<BiometricKind | null> {
  if (!(await LocalAuthentication.isEnrolledAsync())) {
    return null;
  }
  // Android lists every sensor, enrolled or not, and a phone with both mostly uses the fingerprint.
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
    ? "fingerprint"
    : "face";
}

async function authenticate(promptMessage: string): Promise<BiometricResult> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    // The fallback is the e-mailed code, not the phone's passcode.
    disableDeviceFallback: true,
    fallbackLabel: "",
    cancelLabel: messages.common.cancel,
  });
  return result.success ? "success" : (RESULTS_BY_ERROR[result.error] ?? "failed");
}

export const biometrics: Biometrics = { getEnrolledKind, authenticate };
