/** Storage under the phone's keystore. Every call rejects if the keystore fails. */
export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
