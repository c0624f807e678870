import type {Inspector} from '../../../domain';
import {ignore} from '../../shared/utils/async.utils';
import {observable, type Observable} from '../../shared/utils/observable.utils';
import {createTrustedClock} from '../clock/clock.trusted';
import type {Services} from '../services.types';
import {openCabinet} from '../storage/storage.cabinet';
import {isUnsent, sealedIn} from '../work/work.types';
import {
  openWorkspace,
  type StoredProfile,
  type Workspace,
} from '../workspace/workspace.assembly';

export interface Session {
  /** Null while nobody is signed in. */
  workspace: Observable<Workspace | null>;
  /** Whether stored data was found without its key, as after a restored backup. */
  isUnconfirmed(): boolean;
  signIn(inspector: Inspector): Promise<void>;
  /** Deletes the outbox, so the caller confirms that first. Drafts stay for their owner. */
  signOut(): Promise<void>;
}

const SECRET_KEY = 'lotseal.offline-secret';

/** Opens the app from the phone's own copy, without waiting for Firebase Auth. */
export async function restoreSession(services: Services): Promise<Session> {
  const {secrets, crypto} = services;
  const [cabinet, secretHash] = await Promise.all([
    openCabinet(services.storage.current),
    secrets
      .getItem(SECRET_KEY)
      .then(secret => secret && crypto.sha256(secret), ignore),
  ]);
  const clock = createTrustedClock(services.clock, cabinet);
  const signedIn = cabinet.slot<string | null>('signed-in', null);
  const profileKey = (inspectorId: string | null) => `${inspectorId}/profile`;
  const open = (profile: StoredProfile) =>
    openWorkspace(
      services,
      cabinet,
      clock,
      cabinet.slot(profileKey(profile.inspector.id), profile),
    );

  const stored = cabinet
    .slot<StoredProfile | null>(profileKey(signedIn.get()), null)
    .get();
  const workspace = observable(
    stored && stored.secretHash === secretHash ? open(stored) : null,
  );

  return {
    workspace,
    isUnconfirmed: () => signedIn.get() !== null && workspace.get() === null,

    async signIn(inspector) {
      const secret = crypto.randomUuid();
      // With a broken keystore the inspector can still work, and signs in at each launch.
      await secrets.setItem(SECRET_KEY, secret).catch(ignore);
      const profile = {inspector, secretHash: await crypto.sha256(secret)};
      const current = workspace.get();
      const isSame = current?.profile.get().inspector.id === inspector.id;
      const next = isSame ? current : open(profile);
      next.profile.set(profile);
      signedIn.set(inspector.id);
      await cabinet.flush();
      workspace.set(next);
      if (isSame) {
        void next.link.refresh();
      }
    },

    async signOut() {
      const items = workspace.get()?.work.items;
      for (const {record} of items
        ? sealedIn(items.get()).filter(isUnsent)
        : []) {
        await items?.commit(record.jobId, null);
      }
      await signedIn.commit(null);
      workspace.set(null);
      await secrets.removeItem(SECRET_KEY).catch(ignore);
      await services
        .server()
        .then(server => server.accounts.signOut())
        .catch(ignore);
    },
  };
}
