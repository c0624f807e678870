import {signInWithCustomToken, signOut, type Auth} from 'firebase/auth';
import type {ZodType} from 'zod';
import {fieldReplies, fieldRequests} from '../../../domain';
import {Problem} from '../../shared/utils/problem.utils';
import type {FieldClient} from './field.client';
import {bounded} from './firebase.clients';
import type {Accounts} from './server.service';

/** Holds what was typed to the server's own rule, before any signal is needed. */
function checked<Request>(schema: ZodType<Request>, typed: object): Request {
  const parsed = schema.safeParse(typed);
  if (!parsed.success) {
    throw new Problem(`${parsed.error.issues[0]?.message}.`);
  }
  return parsed.data;
}

export function createAccounts(
  auth: Auth,
  open: FieldClient,
  signedIn: FieldClient,
): Accounts {
  async function signIn(path: string, json: object) {
    const {token, inspector} = await open.call(
      {method: 'POST', path, json},
      fieldReplies.signIn,
    );
    await bounded(signInWithCustomToken(auth, token));
    return inspector;
  }

  return {
    async requestCode(email) {
      await open.call(
        {
          method: 'POST',
          path: '/codes',
          json: checked(fieldRequests.code, {email}),
        },
        fieldReplies.done,
      );
    },
    signInWithCode: async (email, code) =>
      signIn('/sign-in/code', checked(fieldRequests.codeSignIn, {email, code})),
    async signInWithPasskey(device) {
      const {challengeId, options} = await open.call(
        {method: 'POST', path: '/sign-in/challenge'},
        fieldReplies.challenge,
      );
      const credential = await device.get(options);
      return (
        credential && signIn('/sign-in/passkey', {challengeId, credential})
      );
    },
    signOut: () => signOut(auth),

    listPasskeys: async () =>
      (
        await signedIn.call(
          {method: 'GET', path: '/passkeys'},
          fieldReplies.passkeys,
        )
      ).passkeys,
    async addPasskey(device) {
      const {challengeId, options} = await signedIn.call(
        {method: 'POST', path: '/passkeys/challenge'},
        fieldReplies.challenge,
      );
      const credential = await device.create(options);
      if (credential) {
        await signedIn.call(
          {method: 'POST', path: '/passkeys', json: {challengeId, credential}},
          fieldReplies.done,
        );
      }
    },
    async removePasskey(id) {
      await signedIn.call(
        {method: 'DELETE', path: `/passkeys/${id}`},
        fieldReplies.done,
      );
    },
  };
}
