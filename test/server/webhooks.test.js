import {once} from 'node:events';
import {createServer} from 'node:http';
import {Webhook} from 'standardwebhooks';
import {loopback} from '../../dev/addresses';
import {MINUTE} from '../../domain';
import {deliverDueEvents} from '../../functions/webhooks/delivery';
import {Server} from './support/server';

const secret = `whsec_${btoa('a secret for this test alone')}`;

let server, receiver, calls, status;

beforeEach(async () => {
  calls = [];
  status = 204;
  receiver = createServer(async (request, response) => {
    calls.push({
      headers: request.headers,
      body: Buffer.concat(await request.toArray()).toString(),
    });
    response.writeHead(status, {Connection: 'close'}).end();
  });
  await once(receiver.listen(0, loopback), 'listening');
  server = await Server.withInspector();
  server.backend.settings.webhook = {
    url: `http://${loopback}:${receiver.address().port}/`,
    secret,
  };
});
afterEach(() => new Promise(closed => receiver.close(closed)));

const ids = () => calls.map(({headers}) => headers['webhook-id']).sort();

test('a submission, a verdict and a decision each go out once, and the standardwebhooks library verifies them', async () => {
  const job = await server.assign();
  const record = await server.submit(job, {notes: 'Ƙofa ẹ́'});
  await server.decide(job, record.id, 'certified');
  await Promise.all([
    deliverDueEvents(server.backend),
    deliverDueEvents(server.backend),
  ]);

  const events = calls.map(({body, headers}) =>
    new Webhook(secret).verify(body, headers),
  );
  expect(events.sort((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    {type: 'inspection.submitted', data: {inspection: record}},
    {
      type: 'inspection.verified',
      data: {verification: {inspectionId: record.id}},
    },
    {type: 'job.certified', data: {job: {lotRef: job.lotRef}}},
  ]);
});

test('a receiver that is down, then failing, then back, gets every event under the same id', async () => {
  const {port} = receiver.address();
  const deliverAfter = minutes => {
    server.time = (server.time ?? Date.now()) + minutes * MINUTE;
    calls = [];
    return deliverDueEvents(server.backend).then(ids);
  };
  await server.submit(await server.assign());
  await once(receiver.close(), 'close');
  await deliverAfter(0);

  status = 500;
  await once(receiver.listen(port, loopback), 'listening');
  expect(await deliverAfter(0)).toEqual([]);
  const refused = await deliverAfter(5);
  expect(refused).toHaveLength(2);

  status = 200;
  expect(await deliverAfter(5)).toEqual(refused);
  expect(await deliverAfter(600)).toEqual([]);
});
