import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type {Ceremony, Inspector, Passkey} from '../../domain';
import type {Backend} from '../core/backend';
import {Refusal} from '../core/refusal';
import {issueChallenge, spendChallenge} from './challenges';

const MOST_PASSKEYS = 10;

function relyingParty({settings}: Backend) {
  const {rpId, origins} = settings.passkeys;
  if (!rpId) {
    throw new Refusal(
      'unavailable',
      'Passkeys are not set up on this server. Use an e-mailed code.',
    );
  }
  return {expectedRPID: rpId, expectedOrigin: [`https://${rpId}`, ...origins]};
}

function refuse(): never {
  throw new Refusal(
    'forbidden',
    'That passkey was not accepted. Use an e-mailed code.',
  );
}

export async function listPasskeys(
  {db}: Backend,
  inspector: Inspector,
): Promise<Passkey[]> {
  const {docs} = await db.passkeys
    .where('inspectorId', '==', inspector.id)
    .get();
  return docs
    .map(doc => ({id: doc.id, addedAt: doc.data().addedAt}))
    .sort((a, b) => a.addedAt.localeCompare(b.addedAt));
}

export async function beginAdding(backend: Backend, inspector: Inspector) {
  const held = await listPasskeys(backend, inspector);
  if (held.length >= MOST_PASSKEYS) {
    throw new Refusal(
      'conflict',
      `You have ${MOST_PASSKEYS} passkeys. Remove one first.`,
    );
  }
  const options = await generateRegistrationOptions({
    rpName: 'Lotseal',
    rpID: relyingParty(backend).expectedRPID,
    userID: new TextEncoder().encode(inspector.id).slice(0, 64),
    userName: inspector.email,
    userDisplayName: inspector.name,
    excludeCredentials: held.map(({id}) => ({id})),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return issueChallenge(backend, inspector.id, options);
}

export async function finishAdding(
  backend: Backend,
  inspector: Inspector,
  ceremony: Ceremony,
): Promise<void> {
  const {registrationInfo} = await verifyRegistrationResponse({
    ...relyingParty(backend),
    expectedChallenge: await spendChallenge(
      backend,
      inspector.id,
      ceremony.challengeId,
    ),
    response: ceremony.credential as unknown as RegistrationResponseJSON,
  }).catch(refuse);
  const {id, publicKey, counter} = registrationInfo?.credential ?? refuse();
  await backend.db.passkeys.doc(id).create({
    inspectorId: inspector.id,
    publicKey: Buffer.from(publicKey),
    counter,
    addedAt: backend.now().toISOString(),
  });
}

export async function removePasskey(
  {db}: Backend,
  inspector: Inspector,
  id: string,
): Promise<void> {
  const doc = await db.passkeys.doc(id).get();
  if (doc.data()?.inspectorId === inspector.id) {
    await doc.ref.delete();
  }
}

export async function beginSignIn(backend: Backend) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(backend).expectedRPID,
    userVerification: 'required',
  });
  return issueChallenge(backend, null, options);
}

export async function finishSignIn(
  backend: Backend,
  ceremony: Ceremony,
): Promise<Inspector | undefined> {
  const {db} = backend;
  const expectedChallenge = await spendChallenge(
    backend,
    null,
    ceremony.challengeId,
  );
  const doc = await db.passkeys.doc(ceremony.credential.id).get();
  const {inspectorId, publicKey, counter} = doc.data() ?? refuse();
  const {verified, authenticationInfo} = await verifyAuthenticationResponse({
    ...relyingParty(backend),
    expectedChallenge,
    credential: {id: doc.id, publicKey: new Uint8Array(publicKey), counter},
    response: ceremony.credential as unknown as AuthenticationResponseJSON,
  }).catch(refuse);
  if (!verified) {
    refuse();
  }
  await doc.ref.update({counter: authenticationInfo.newCounter});
  return (await db.inspectors.doc(inspectorId).get()).data();
}
