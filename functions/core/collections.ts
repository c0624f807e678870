import type {
  CollectionReference,
  DocumentData,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type {
  Audit,
  Inspector,
  Job,
  LogbookEntry,
  Verification,
  WarehouseEntry,
} from '../../domain';

export interface StoredJob extends Job {
  /** The lot reference as it is compared, for the platform's search. */
  lotRefKey: string;
}

export interface StoredEntry extends WarehouseEntry {
  /** When the server first held it. */
  loggedAt: string;
}

export interface StoredLogbookEntry extends LogbookEntry {
  /** The commit time, from which a phone fetches what it lacks. */
  changedAt: Timestamp;
}

/** Holds a lot to one open job and one entry. */
export interface Lot {
  jobId?: string | null;
  entryId?: string | null;
}

/** A record that counts and has no verdict yet, under its job's id. */
export interface PendingCheck {
  line: LogbookEntry & {receivedAt: string};
  audit: Audit;
}

export interface StoredPhoto {
  inspectorId: string;
  sha256: string;
  bytes: Buffer;
  /** The jobs whose records use it. */
  jobIds: string[];
  /** Null once a record uses it. */
  expiresAt: Timestamp | null;
}

export interface SignInCodes {
  codes: {hash: string; issuedAt: number; triesLeft: number}[];
  expiresAt: Timestamp;
}

export interface StoredPasskey {
  inspectorId: string;
  publicKey: Buffer;
  counter: number;
  addedAt: string;
}

export interface PasskeyChallenge {
  challenge: string;
  /** Null for a sign-in, where nobody is known yet. */
  inspectorId: string | null;
  expiresAt: Timestamp;
}

export interface WebhookEvent {
  body: string;
  attempts: number;
  nextAttemptAt: Timestamp;
}

export function openCollections(firestore: Firestore) {
  const open = <Shape extends DocumentData>(name: string) =>
    firestore.collection(name) as CollectionReference<Shape, Shape>;
  return {
    inspectors: open<Inspector>('inspectors'),
    jobs: open<StoredJob>('jobs'),
    warehouseEntries: open<StoredEntry>('warehouseEntries'),
    // Written by phones, and so of no known shape until parsed.
    inspections: open<Record<string, unknown>>('inspections'),
    verifications: open<Verification>('verifications'),
    logbook: open<StoredLogbookEntry>('logbook'),
    lots: open<Lot>('lots'),
    pendingChecks: open<PendingCheck>('pendingChecks'),
    photos: open<StoredPhoto>('photos'),
    signInCodes: open<SignInCodes>('signInCodes'),
    passkeys: open<StoredPasskey>('passkeys'),
    passkeyChallenges: open<PasskeyChallenge>('passkeyChallenges'),
    webhookEvents: open<WebhookEvent>('webhookEvents'),
    transact: <Result>(work: (tx: Transaction) => Promise<Result>) =>
      firestore.runTransaction(work),
  };
}

export type Collections = ReturnType<typeof openCollections>;
