/** Storage for API keys and the pairing secret, encrypted by the Android Keystore. */
export interface SecretStorage {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
