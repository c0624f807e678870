import {
  doc,
  getDoc,
  setDoc,
  updateDoc,
  type FirestoreError,
} from 'firebase/firestore/lite';
import type {InspectionRecord, Inspector, Job} from '../../../domain';
import {bounded, tokenFor, type FirebaseClients} from './firebase.clients';
import {ServerFailure, type Database} from './server.service';

type Calls = Pick<
  Database,
  'fetchJob' | 'fetchRecord' | 'sendStart' | 'sendRecord'
>;

export function createCalls(
  {auth, direct}: FirebaseClients,
  inspectorId: string,
): Calls {
  async function read<Shape>(name: string, id: string): Promise<Shape | null> {
    return (
      ((await getDoc(doc(direct, name, id))).data() as Shape | undefined) ??
      null
    );
  }

  /** Resolves to null on `permission-denied`, or rejects if the inspector is now suspended. */
  async function attemptRequest<Value>(
    request: () => Promise<Value>,
  ): Promise<Value | null> {
    await tokenFor(auth, inspectorId);
    return bounded(
      request().catch(async (error: FirestoreError) => {
        if (error.code !== 'permission-denied') {
          throw error;
        }
        if (!(await read<Inspector>('inspectors', inspectorId))?.active) {
          throw new ServerFailure('shut-out', 'Your account is suspended.');
        }
        return null;
      }),
    );
  }

  /**
   * Resolves to null if the rules deny `request` to an active inspector. A denial is
   * retried once, because a suspension can end between the request and the `active` check.
   */
  async function sendRequest<Value>(
    request: () => Promise<Value>,
  ): Promise<Value | null> {
    const result = await attemptRequest(request);
    return result === null ? attemptRequest(request) : result;
  }

  return {
    fetchJob: id => sendRequest(() => read<Job>('jobs', id)),
    fetchRecord: id =>
      sendRequest(() => read<InspectionRecord>('inspections', id)),
    async sendStart({id, nextRevision}) {
      await sendRequest(() =>
        updateDoc(doc(direct, 'jobs', id), {
          state: 'in_progress',
          startedRevision: nextRevision,
        }),
      );
    },
    sendRecord: async record =>
      (await sendRequest(() =>
        setDoc(doc(direct, 'inspections', record.id), record),
      )) !== null,
  };
}
