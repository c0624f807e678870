import {Hono, type Context} from 'hono';
import type {ZodType} from 'zod';
import {fieldRequests, limits} from '../../domain';
import type {Backend} from '../core/backend';
import {
  answerRefusal,
  answerUnknownRoute,
  bearerOf,
  limitBody,
  parseInput,
} from '../core/refusal';
import {
  beginAdding,
  beginSignIn,
  finishAdding,
  finishSignIn,
  listPasskeys,
  removePasskey,
} from '../passkeys/passkeys';
import {
  missingPhotos,
  notJpeg,
  photoResponse,
  readOwnPhoto,
  removePhoto,
  storePhoto,
} from '../photos/photos';
import {grantAccess, identify} from '../sign-in/access';
import {redeemCode, sendCode} from '../sign-in/codes';

const done = {done: true};

async function bodyOf<Value>(
  c: Context,
  schema: ZodType<Value>,
): Promise<Value> {
  return parseInput(schema, await c.req.json().catch(() => undefined));
}

const photoIdOf = (c: Context) =>
  parseInput(fieldRequests.photo.pick({id: true}), c.req.param()).id;

/** What the phone calls: sign-in, passkeys, photos and the time. */
export function createFieldApi(backend: Backend) {
  const caller = (c: Context) => identify(backend, bearerOf(c));
  const api = new Hono().basePath('/v1');
  api
    .onError(answerRefusal)
    .notFound(answerUnknownRoute)
    .use(limitBody(limits.photoBytes));

  api.get('/time', c =>
    c.json({now: backend.now()}, 200, {'Cache-Control': 'no-store'}),
  );

  api.post('/codes', async c => {
    await sendCode(backend, (await bodyOf(c, fieldRequests.code)).email);
    return c.json(done);
  });
  api.post('/sign-in/code', async c => {
    const {email, code} = await bodyOf(c, fieldRequests.codeSignIn);
    return c.json(
      await grantAccess(backend, await redeemCode(backend, email, code)),
    );
  });
  api.post('/sign-in/challenge', async c => c.json(await beginSignIn(backend)));
  api.post('/sign-in/passkey', async c => {
    const ceremony = await bodyOf(c, fieldRequests.ceremony);
    return c.json(
      await grantAccess(backend, await finishSignIn(backend, ceremony)),
    );
  });

  api.get('/passkeys', async c =>
    c.json({passkeys: await listPasskeys(backend, await caller(c))}),
  );
  api.post('/passkeys/challenge', async c =>
    c.json(await beginAdding(backend, await caller(c))),
  );
  api.post('/passkeys', async c => {
    await finishAdding(
      backend,
      await caller(c),
      await bodyOf(c, fieldRequests.ceremony),
    );
    return c.json(done);
  });
  api.delete('/passkeys/:id', async c => {
    await removePasskey(
      backend,
      await caller(c),
      parseInput(fieldRequests.passkey, c.req.param()).id,
    );
    return c.json(done);
  });

  api.post('/photos/missing', async c => {
    const inspector = await caller(c);
    const {photos} = await bodyOf(c, fieldRequests.photos);
    return c.json({missing: await missingPhotos(backend, inspector, photos)});
  });
  api.put('/photos/:id', async c => {
    const inspector = await caller(c);
    const photo = parseInput(fieldRequests.photo, {
      ...c.req.query(),
      ...c.req.param(),
    });
    if (c.req.header('Content-Type') !== 'image/jpeg') {
      throw notJpeg();
    }
    await storePhoto(
      backend,
      inspector,
      photo,
      Buffer.from(await c.req.arrayBuffer()),
    );
    return c.json(photo);
  });
  api.get('/photos/:id', async c =>
    photoResponse(await readOwnPhoto(backend, await caller(c), photoIdOf(c))),
  );
  api.delete('/photos/:id', async c => {
    await removePhoto(backend, await caller(c), photoIdOf(c));
    return c.json(done);
  });
  return api;
}
