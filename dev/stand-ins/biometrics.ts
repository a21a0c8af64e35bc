import type { Biometrics } from "@/services/types";

import { getState, updateState } from "./state";

export const biometrics: Biometrics = {
  getEnrolledKind: async () => getState().biometricKind,
  async authenticate(promptMessage) {
    const { biometricKind, biometricResult, biometricPrompts } = getState();
    if (!biometricKind) {
      return "unavailable";
    }
    updateState({ biometricPrompts: [...biometricPrompts, promptMessage] });
    return biometricResult === "pending" ? new Promise(() => {}) : biometricResult;
  },
};
