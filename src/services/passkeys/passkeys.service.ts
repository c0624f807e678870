/**
 * The phone's side of WebAuthn. Options and credentials are in the standard's
 * JSON form. Null means that the inspector backed out.
 */
export interface PasskeyDevice {
  isSupported(): boolean;
  create(options: object): Promise<object | null>;
  get(options: object): Promise<object | null>;
}
