import { create, get, isSupported } from "react-native-passkeys";

import type { Passkeys, WebAuthnJson } from "../types";

/** The library reports a cancellation in `code` on iOS and in `message` on Android. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return code === "ERR_USER_CANCELLED" || message === "UserCancelled";
}

/** The native records hold null for an absent member, where WebAuthn's JSON omits it. */
function omitNullMembers(credential: object): WebAuthnJson {
  return JSON.parse(JSON.stringify(credential, (_key, value: unknown) => value ?? undefined));
}

async function completeCeremony(ceremony: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential && omitNullMembers(credential);
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported,
  createCredential: (options) => completeCeremony(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => completeCeremony(get(options as Parameters<typeof get>[0])),
};
