import {DAY} from '../../domain';
import {jpeg, sha256} from '../support/samples';
import {Server} from './support/server';

let server, token;
beforeEach(async () => {
  server = await Server.withInspector();
  token = await server.idToken();
});

const photoCall = (method, {id}, as = token) =>
  server.field(method, `/photos/${id}`, undefined, as);
const missing = async (photos, as = token) =>
  (await server.field('POST', '/photos/missing', {photos}, as)).body.missing;

test('a photo of 900 KB comes back whole, and sending it again is harmless', async () => {
  const {photo, bytes} = await server.upload(token, jpeg(900 * 1024));
  expect((await server.upload(token, bytes, photo)).status).toBe(200);
  expect(sha256((await photoCall('GET', photo)).body)).toBe(photo.sha256);
});

test.each([
  ['an oversized body', 413, jpeg(900 * 1024 + 1), {}],
  ['a wrong hash', 400, jpeg(), {hash: sha256('other')}],
  ['a file that is not a JPEG', 415, Buffer.from('<html>Top up</html>'), {}],
  ['another type', 415, jpeg(), {type: 'image/png'}],
])(
  '%s is refused with %d, and nothing is stored',
  async (_, status, bytes, options) => {
    expect([
      (await server.upload(token, bytes, options)).status,
      await server.all('photos'),
    ]).toEqual([status, []]);
  },
);

test('another inspector cannot get, remove, replace or learn of a photo, nor can nobody', async () => {
  const {photo} = await server.upload(token);
  const other = await server.idToken(await server.enrol());
  const attempts = [
    photoCall('GET', photo, other),
    photoCall('DELETE', photo, other),
    server.upload(other, jpeg(), photo),
    photoCall('GET', photo, 'none'),
  ];
  expect((await Promise.all(attempts)).map(({status}) => status)).toEqual([
    404, 404, 409, 401,
  ]);
  expect([await missing([photo], other), await missing([photo])]).toEqual([
    [photo.id],
    [],
  ]);
});

test('a photo that a record uses is kept for good and shown to the platform, and an unused one expires', async () => {
  const [used, unused] = [
    (await server.upload(token)).photo,
    (await server.upload(token)).photo,
  ];
  await server.submit(await server.assign(), {photos: [used]});
  const shown = async ({id}) =>
    (await server.platform('GET', `/photos/${id}`)).status;
  expect([await shown(used), await shown(unused)]).toEqual([200, 404]);

  server.time = Date.now() + 30 * DAY;
  expect(await missing([used, unused])).toEqual([unused.id]);
  expect([
    (await photoCall('DELETE', used)).status,
    (await photoCall('DELETE', unused)).status,
  ]).toEqual([409, 200]);
  expect(await server.all('photos')).toMatchObject([
    {sha256: used.sha256, expiresAt: null},
  ]);
});
