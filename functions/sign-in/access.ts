import type {Inspector} from '../../domain';
import type {Backend} from '../core/backend';
import {Refusal} from '../core/refusal';

function requireActive(inspector: Inspector | undefined): Inspector {
  if (!inspector?.active) {
    throw new Refusal(
      'suspended',
      'Your account is suspended. Contact your certification office.',
    );
  }
  return inspector;
}

/** The custom token's uid is the inspector's id. */
export async function grantAccess(
  {auth}: Backend,
  proven: Inspector | undefined,
) {
  const inspector = requireActive(proven);
  return {token: await auth.createCustomToken(inspector.id), inspector};
}

/** Reads the profile on every call, since a token outlives a suspension by up to an hour. */
export async function identify(
  {auth, db}: Backend,
  idToken: string,
): Promise<Inspector> {
  const {uid} = await auth.verifyIdToken(idToken).catch(() => {
    throw new Refusal('unauthenticated', 'Sign in again.');
  });
  return requireActive((await db.inspectors.doc(uid).get()).data());
}
