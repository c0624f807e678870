// What the phone and the `field` function say to each other.
import * as z from 'zod';
import {limits} from '../limits';
import {digitsOf, signInCode} from '../sign-in';
import {email, sha256Hex, utcTime} from './fields';
import {inspectorSchema} from './inspector';

const photoRef = z.object({id: z.uuid(), sha256: sha256Hex});
const passkey = z.object({id: z.string(), addedAt: utcTime});
const credentialId = z.string().regex(/^[\w-]{1,1400}$/);

export const fieldRequests = {
  code: z.object({email}),
  codeSignIn: z.object({
    email,
    code: z
      .string()
      .overwrite(digitsOf)
      .length(signInCode.digits, `A code has ${signInCode.digits} digits`),
  }),
  ceremony: z.object({
    challengeId: z.uuid(),
    credential: z.looseObject({id: credentialId}),
  }),
  passkey: z.object({id: credentialId}),
  photo: photoRef,
  photos: z.object({photos: z.array(photoRef).min(1).max(limits.photos)}),
};

export const fieldReplies = {
  done: z.object({done: z.literal(true)}),
  time: z.object({now: utcTime}),
  signIn: z.object({token: z.string(), inspector: inspectorSchema}),
  challenge: z.object({
    challengeId: z.uuid(),
    options: z.looseObject({challenge: z.string()}),
  }),
  passkeys: z.object({passkeys: z.array(passkey)}),
  photo: photoRef,
  missing: z.object({missing: z.array(z.string())}),
};

export const refusalSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
  }),
});

export type PhotoRef = z.output<typeof photoRef>;
export type Passkey = z.output<typeof passkey>;
export type Ceremony = z.output<typeof fieldRequests.ceremony>;
