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

  /** A denial is about the document only if the inspector is still active. */
  async function unlessDenied<Value>(
    call: () => Promise<Value>,
  ): Promise<Value | null> {
    await tokenFor(auth, inspectorId);
    return bounded(
      call().catch(async (error: FirestoreError) => {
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

  return {
    fetchJob: id => unlessDenied(() => read<Job>('jobs', id)),
    fetchRecord: id =>
      unlessDenied(() => read<InspectionRecord>('inspections', id)),
    async sendStart({id, nextRevision}) {
      await unlessDenied(() =>
        updateDoc(doc(direct, 'jobs', id), {
          state: 'in_progress',
          startedRevision: nextRevision,
        }),
      );
    },
    sendRecord: async record =>
      (await unlessDenied(() =>
        setDoc(doc(direct, 'inspections', record.id), record),
      )) !== null,
  };
}
