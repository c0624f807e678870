import {timingSafeEqual} from 'node:crypto';
import type {MiddlewareHandler} from 'hono';
import type {PlatformName, Settings} from '../core/backend';
import {sha256} from '../core/digest';
import {bearerOf, Refusal} from '../core/refusal';

const digest = (key: string) => Buffer.from(sha256(key));

/** Lets in the one platform that owns a route. An unset key matches nothing. */
export function requireKey(
  keys: Settings['keys'],
  owner: PlatformName,
): MiddlewareHandler {
  return async (context, next) => {
    const given = digest(bearerOf(context));
    const matches = (key: string) =>
      key !== '' && timingSafeEqual(digest(key), given);
    if (matches(keys[owner])) {
      return next();
    }
    throw Object.values(keys).some(matches)
      ? new Refusal('forbidden', `This route is for the ${owner} platform.`)
      : new Refusal(
          'unauthenticated',
          'Send a valid key as Authorization: Bearer KEY.',
        );
  };
}
