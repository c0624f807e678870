import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {MINUTE} from '../../domain';
import type {Backend} from '../core/backend';
import {Refusal} from '../core/refusal';

const LIFETIME = 5 * MINUTE;

export async function issueChallenge<Options extends {challenge: string}>(
  {db, now}: Backend,
  inspectorId: string | null,
  options: Options,
) {
  const challengeId = randomUUID();
  await db.passkeyChallenges.doc(challengeId).create({
    challenge: options.challenge,
    inspectorId,
    expiresAt: Timestamp.fromMillis(now().getTime() + LIFETIME),
  });
  return {challengeId, options};
}

/** A challenge is good once, which is what stops a replayed assertion. */
export function spendChallenge(
  {db, now}: Backend,
  inspectorId: string | null,
  challengeId: string,
): Promise<string> {
  const ref = db.passkeyChallenges.doc(challengeId);
  return db.transact(async tx => {
    const issued = (await tx.get(ref)).data();
    if (
      !issued ||
      issued.inspectorId !== inspectorId ||
      issued.expiresAt.toDate() < now()
    ) {
      throw new Refusal(
        'forbidden',
        'That passkey request has expired. Try again.',
      );
    }
    tx.delete(ref);
    return issued.challenge;
  });
}
