import {once} from 'node:events';
import * as logger from 'firebase-functions/logger';
import {SMTPServer} from 'smtp-server';
import {loopback} from '../../dev/addresses';
import {HOUR, MINUTE} from '../../domain';
import {createSmtpMailer} from '../../functions/sign-in/smtp-mailer';
import {Server} from './support/server';

let server;
beforeEach(async () => {
  server = await Server.withInspector();
});

const ask = (email = server.inspector.email) =>
  server.field('POST', '/codes', {email});
const guess = (code, email = server.inspector.email) =>
  server.field('POST', '/sign-in/code', {email, code});
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const statusesOf = async calls =>
  (await Promise.all(calls)).map(({status}) => status).sort();

test('a code gives a token for the inspector’s id, and is stored only as a hash', async () => {
  const code = await server.requestCode();
  expect(await server.all('signInCodes')).toEqual([
    {
      codes: [
        {
          hash: expect.stringMatching(/^[0-9a-f]{64}$/),
          issuedAt: expect.any(Number),
          triesLeft: 5,
        },
      ],
      expiresAt: expect.anything(),
    },
  ]);
  const {body} = await guess(
    `${code.slice(0, 3)} ${code.slice(3)}`,
    ` ${server.inspector.email.toUpperCase()} `,
  );
  expect(body.inspector).toEqual(server.inspector);
  expect(
    (await server.backend.auth.verifyIdToken(await server.idToken())).uid,
  ).toBe(server.inspector.id);
});

test('of two right guesses at once, one gets in', async () => {
  const code = await server.requestCode();
  expect(await statusesOf([guess(code), guess(code)])).toEqual([200, 403]);
});

test.each([
  [4, 200],
  [5, 403],
])(
  'after %d wrong guesses, two of them at once, the right code answers %d',
  async (wrong, status) => {
    const code = await server.requestCode();
    await Promise.all([guess(otherThan(code)), guess(otherThan(code))]);
    for (let made = 2; made < wrong; made++) {
      await guess(otherThan(code));
    }
    expect((await guess(code)).status).toBe(status);
  },
);

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 403],
])('%d ms after it was sent, a code answers %d', async (age, status) => {
  server.time = Date.now();
  const code = await server.requestCode();
  server.time += age;
  expect((await guess(code)).status).toBe(status);
});

test('asking again does not cancel a code that is on its way', async () => {
  const first = await server.requestCode();
  await server.requestCode();
  expect((await guess(first)).status).toBe(200);
});

test('a known and an unknown address get the same answers, up to the same limit', async () => {
  server.time = Date.now();
  async function answersFor(email) {
    const answers = [
      await ask(email),
      await guess(otherThan(server.mail[0].subject.slice(0, 6)), email),
    ];
    for (let asked = 1; asked < 6; asked++) {
      answers.push(await ask(email));
    }
    return answers;
  }
  const known = await answersFor(server.inspector.email);
  expect(await answersFor('stranger@lotseal.test')).toEqual(known);
  expect([known.map(({status}) => status), server.mail.length]).toEqual([
    [200, 403, 200, 200, 200, 200, 429],
    5,
  ]);

  server.time += HOUR;
  expect((await ask()).status).toBe(200);
});

test('a suspended inspector is shut out at once, with a token that is still good', async () => {
  const token = await server.idToken();
  await server.enrol({...server.inspector, active: false});
  expect([
    (await server.upload(token)).status,
    (await server.field('GET', '/passkeys', undefined, token)).status,
  ]).toEqual([403, 403]);
  expect((await guess(await server.requestCode())).body.error.code).toBe(
    'suspended',
  );
});

describe('the SMTP mailer', () => {
  async function withSmtp(handlers, work) {
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      ...handlers,
    });
    await once(smtp.listen(0, loopback), 'listening');
    server.backend.mailer = createSmtpMailer({
      url: `smtp://${loopback}:${smtp.server.address().port}`,
      from: 'Lotseal <codes@lotseal.test>',
    });
    await work().finally(() => new Promise(closed => smtp.close(closed)));
  }

  test('delivers a working code to a real SMTP server', () => {
    let delivered;
    async function onData(stream, {envelope}, accept) {
      delivered = {
        to: envelope.rcptTo.map(({address}) => address),
        text: Buffer.concat(await stream.toArray()).toString(),
      };
      accept();
    }
    return withSmtp({onData}, async () => {
      await ask();
      expect(delivered.to).toEqual([server.inspector.email]);
      expect(
        (await guess(delivered.text.match(/code is (\d{6})/)[1])).status,
      ).toBe(200);
    });
  });

  test('reports a bounce, and keeps the address out of the logs', () =>
    withSmtp(
      {
        onRcptTo: ({address}, _, reply) =>
          reply(new Error(`No mailbox for ${address}`)),
      },
      async () => {
        expect((await ask()).body.error.message).toMatch(/could not be sent/);
        expect(logger.write).toHaveBeenCalledWith(
          expect.objectContaining({message: 'mail failed'}),
        );
        expect(JSON.stringify(logger.write.mock.calls)).not.toContain(
          server.inspector.email,
        );
      },
    ));

  test('refuses clearly when it is not set up', async () => {
    server.backend.mailer = createSmtpMailer({url: '', from: ''});
    expect(await ask()).toMatchObject({
      status: 503,
      body: {
        error: {message: expect.stringMatching(/not set up to send e-mail/)},
      },
    });
    expect(await ask('stranger@lotseal.test')).toEqual(await ask());
  });
});
