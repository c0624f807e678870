import {Timestamp} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {Webhook} from 'standardwebhooks';
import {HOUR, MINUTE, SECOND} from '../../domain';
import type {Backend} from '../core/backend';
import {pagesOf} from '../core/pages';

const TIMEOUT = 15 * SECOND;
const PAGE = 50;

const waitAfter = (attempts: number) => Math.min(2 ** attempts * MINUTE, HOUR);

/** Books the next attempt before making this one, so that two callers send once. */
function claim({db, now}: Backend, id: string): Promise<string | null> {
  const ref = db.webhookEvents.doc(id);
  return db.transact(async tx => {
    const event = (await tx.get(ref)).data();
    if (
      !event ||
      (event.attempts > 0 && event.nextAttemptAt.toDate() > now())
    ) {
      return null;
    }
    tx.update(ref, {
      attempts: event.attempts + 1,
      nextAttemptAt: Timestamp.fromMillis(
        now().getTime() + waitAfter(event.attempts),
      ),
    });
    return event.body;
  });
}

/** An event is kept until the platform answers 2xx, also while no address is set. */
export async function deliverEvent(
  backend: Backend,
  id: string,
): Promise<void> {
  const {url, secret} = backend.settings.webhook;
  const body = await claim(backend, id);
  if (!body) {
    return;
  }
  if (!url || !secret) {
    logger.warn('webhook kept: WEBHOOK_URL or WEBHOOK_SECRET is not set', {
      eventId: id,
    });
    return;
  }
  const sentAt = backend.now();
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch(() => null);
  await response?.body?.cancel();

  if (response?.ok) {
    await backend.db.webhookEvents.doc(id).delete();
  } else {
    logger.warn('webhook not acknowledged', {
      eventId: id,
      status: response?.status ?? null,
    });
  }
}

export async function deliverDueEvents(backend: Backend): Promise<void> {
  const due = backend.db.webhookEvents
    .where('nextAttemptAt', '<=', backend.now())
    .orderBy('nextAttemptAt')
    .select('nextAttemptAt');
  for await (const events of pagesOf(due, PAGE)) {
    await Promise.all(events.map(event => deliverEvent(backend, event.id)));
  }
}
