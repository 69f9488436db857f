/** WebAuthn options or a credential in JSON form. The app relays them between the server and the system. */
export type WebAuthnJson = Record<string, unknown>;

export interface PasskeysAdapter {
  isSupported(): boolean;
  /** Resolves to null when the member cancels. */
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Resolves to null when the member cancels or the device has no passkey for this app. */
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
