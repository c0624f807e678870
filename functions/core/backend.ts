import type {Auth} from 'firebase-admin/auth';
import type {Mailer} from '../sign-in/mailer';
import type {Collections} from './collections';

export type PlatformName = 'certification' | 'warehouse';

/** What the operator sets. An empty string is a setting left unset. */
export interface Settings {
  keys: Record<PlatformName, string>;
  webhook: {url: string; secret: string};
  passkeys: {rpId: string; origins: string[]};
}

/** Everything that the server's work depends on. */
export interface Backend {
  db: Collections;
  auth: Auth;
  now(): Date;
  mailer: Mailer;
  settings: Settings;
}
