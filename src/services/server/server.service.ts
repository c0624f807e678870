import type {
  InspectionRecord,
  Inspector,
  Job,
  LogbookEntry,
  Passkey,
  WarehouseEntry,
} from '../../../domain';
import type {Stop} from '../../shared/utils/observable.utils';
import {Problem} from '../../shared/utils/problem.utils';
import type {PasskeyDevice} from '../passkeys/passkeys.service';
import type {PhotoStore} from '../photo-store/photo-store.service';

/**
 * - `unreachable`: no answer, an answer that is not our server's, or a passing fault there
 * - `shut-out`: the sign-in has ended, or the inspector is suspended
 * - `refused`: the server will never take this request
 */
type FailureKind = 'unreachable' | 'shut-out' | 'refused';

export class ServerFailure extends Problem {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export const unreachable = () =>
  new ServerFailure(
    'unreachable',
    'Lotseal’s server cannot be reached. Check your signal and your data balance.',
  );

export const signInEnded = () =>
  new ServerFailure('shut-out', 'Your sign-in has ended. Sign in again.');

/** A place in the order in which logbook entries changed. */
export interface LogbookCursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface LogbookPage {
  entries: LogbookEntry[];
  cursor: LogbookCursor;
}

/** `next` gets only what the server has confirmed: a cached snapshot proves nothing. */
export interface Watcher<Value> {
  next(value: Value): void;
  /** The listener has lost the server, and goes on trying. */
  stale?(): void;
  /** The listener has ended. */
  failed(): void;
}

/** One inspector's documents. Every call fails unless that inspector is signed in. */
export interface Database {
  watchSignIn(listener: (signedIn: boolean) => void): Stop;
  watchProfile(watcher: Watcher<Inspector>): Stop;
  watchOpenJobs(watcher: Watcher<Job[]>): Stop;
  watchEntries(watcher: Watcher<WarehouseEntry[]>): Stop;
  watchLogbook(
    after: LogbookCursor | null,
    watcher: Watcher<LogbookPage>,
  ): Stop;
  /** Null if the rules deny it to an active inspector: it is someone else's now. */
  fetchJob(id: string): Promise<Job | null>;
  fetchRecord(id: string): Promise<InspectionRecord | null>;
  /** A late or repeated start is dropped without a word. */
  sendStart(job: Job): Promise<void>;
  /** False if the rules refuse it to an active inspector. */
  sendRecord(record: InspectionRecord): Promise<boolean>;
  /** Rests the listeners, or reconnects them without the SDK's long delay. */
  setNetwork(on: boolean): Promise<void>;
}

export interface Accounts {
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<Inspector>;
  /** Null if the inspector backed out. */
  signInWithPasskey(device: PasskeyDevice): Promise<Inspector | null>;
  signOut(): Promise<void>;
  listPasskeys(): Promise<Passkey[]>;
  addPasskey(device: PasskeyDevice): Promise<void>;
  removePasskey(id: string): Promise<void>;
}

export interface Server {
  accounts: Accounts;
  time(): Promise<number>;
  databaseFor(inspectorId: string): Database;
  photoStoreFor(inspectorId: string): PhotoStore;
}
