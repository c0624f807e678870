import {initializeApp} from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import type {Settings} from '../../config/settings';
import {withDeadline} from '../../shared/utils/async.utils';
import type {Secrets} from '../secrets/secrets.service';
import {STALL_LIMIT} from './field.client';
import {ServerFailure, signInEnded, unreachable} from './server.service';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only: it would queue a write and send it later, outside the outbox's order. */
  live: Firestore;
  /** For single reads and writes. It never queues or caches. */
  direct: LiteFirestore;
  functionsUrl: string;
}

export function startFirebase(
  {functionsUrl, ...project}: Settings,
  secrets: Secrets,
): FirebaseClients {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(secrets),
    }),
    live: getFirestore(app),
    direct: getLiteFirestore(app),
    functionsUrl,
  };
}

/** Bounds a Firebase call, and turns whatever it throws into a failure with a readable reason. */
export function bounded<Value>(call: Promise<Value>): Promise<Value> {
  return withDeadline(call, STALL_LIMIT, unreachable).catch(error => {
    throw error instanceof ServerFailure ? error : unreachable();
  });
}

/** On a shared phone, one inspector's work must never go out under another's sign-in. */
export async function tokenFor(
  auth: Auth,
  inspectorId?: string,
): Promise<string> {
  await bounded(auth.authStateReady());
  const user = auth.currentUser;
  if (!user || (inspectorId && user.uid !== inspectorId)) {
    throw signInEnded();
  }
  return bounded(user.getIdToken());
}
