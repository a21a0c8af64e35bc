import type { Passkeys, WebAuthnJson } from "@/services/types";

async function completeCeremony(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    return { ...((await ceremony) as PublicKeyCredential).toJSON() };
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () => "PublicKeyCredential" in window,
  createCredential(publicKeyOptions) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      publicKeyOptions as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return completeCeremony(navigator.credentials.create({ publicKey }));
  },
  getCredential(publicKeyOptions) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      publicKeyOptions as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return completeCeremony(navigator.credentials.get({ publicKey }));
  },
};
