import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {Timestamp} from 'firebase-admin/firestore';
import {countOf, HOUR, MINUTE, signInCode, type Inspector} from '../../domain';
import type {Backend} from '../core/backend';
import {sha256} from '../core/digest';
import {Refusal} from '../core/refusal';

const REQUESTS_AN_HOUR = 5;

// A slow hash, since a quick one of six digits is undone in a moment.
async function hashCode(email: string, code: string): Promise<string> {
  const key = await promisify<string, string, number, Buffer>(scrypt)(
    code,
    email,
    32,
  );
  return key.toString('hex');
}

async function findInspector(
  {db}: Backend,
  email: string,
): Promise<Inspector | undefined> {
  return (
    await db.inspectors.where('email', '==', email).limit(1).get()
  ).docs[0]?.data();
}

/** An unknown address goes through the same steps, so that no answer tells it apart. */
export async function sendCode(backend: Backend, email: string): Promise<void> {
  const {db, mailer} = backend;
  const now = backend.now().getTime();
  const code = String(randomInt(10 ** signInCode.digits)).padStart(
    signInCode.digits,
    '0',
  );
  const [hash, inspector] = await Promise.all([
    hashCode(email, code),
    findInspector(backend, email),
    mailer.check(),
  ]);

  const ref = db.signInCodes.doc(sha256(email));
  await db.transact(async tx => {
    const recent = ((await tx.get(ref)).data()?.codes ?? []).filter(
      ({issuedAt}) => issuedAt > now - HOUR,
    );
    const oldest = recent.at(-REQUESTS_AN_HOUR);
    if (oldest) {
      const wait = countOf(
        Math.ceil((oldest.issuedAt + HOUR - now) / MINUTE),
        'minute',
      );
      throw new Refusal(
        'too_many',
        `Too many codes were asked for. Use the last one, or try again in ${wait}.`,
      );
    }
    tx.set(ref, {
      codes: [...recent, {hash, issuedAt: now, triesLeft: signInCode.tries}],
      expiresAt: Timestamp.fromMillis(now + HOUR),
    });
  });

  if (inspector) {
    await mailer.send({
      to: email,
      subject: `${code} is your Lotseal sign-in code`,
      text: [
        `Your Lotseal sign-in code is ${code}.`,
        `It works once, for ${signInCode.lifetime / MINUTE} minutes. If you did not ask for it, ignore this message.`,
      ].join('\n\n'),
    });
  }
}

/** A wrong guess costs a try of every live code; a right one ends them all. */
export async function redeemCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<Inspector | undefined> {
  const {db} = backend;
  const now = backend.now().getTime();
  const hash = await hashCode(email, code);
  const ref = db.signInCodes.doc(sha256(email));

  // The problem is thrown after the commit, or the spent try would roll back.
  const problem = await db.transact(async tx => {
    const codes = (await tx.get(ref)).data()?.codes ?? [];
    const current = codes.filter(
      ({issuedAt}) => now < issuedAt + signInCode.lifetime,
    );
    if (current.length === 0) {
      return 'That code has expired or was already used. Ask for a new one.';
    }
    if (current.some(each => each.triesLeft > 0 && each.hash === hash)) {
      tx.delete(ref);
      return null;
    }
    tx.update(ref, {
      codes: codes.map(each => ({
        ...each,
        triesLeft: Math.max(0, each.triesLeft - 1),
      })),
    });
    const left = Math.max(...current.map(each => each.triesLeft)) - 1;
    return left > 0
      ? `That code is not right. ${left} ${left === 1 ? 'try' : 'tries'} left.`
      : 'Too many wrong codes. Ask for a new one.';
  });
  if (problem) {
    throw new Refusal('forbidden', problem);
  }
  return findInspector(backend, email);
}
