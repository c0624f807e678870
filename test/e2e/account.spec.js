import {latestCode, trace} from '../support/platform';
import {expect, test} from './support/fixtures';

test('sign-in gives the reason for each refusal, stays put, and takes a pasted code', async ({
  phone,
  inspector,
}) => {
  await phone.launch();
  await phone.type({'E-mail': 'amina'});
  await phone.tap('Send code');
  await phone.sees('Enter an e-mail address');

  await phone.setWorld({airplane: true});
  await phone.type({'E-mail': inspector.email.toUpperCase()});
  await phone.tap('Send code');
  await phone.sees('server cannot be reached');

  await phone.setWorld({airplane: false});
  await phone.tap('Send code');
  await expect(phone.button(/^Send again in \d+ s$/)).toBeDisabled();
  const code = await latestCode(inspector);
  await phone.type({'6-digit code': code === '000000' ? '111111' : '000000'});
  await phone.sees('That code is not right. 4 tries left.');
  await phone.type({'6-digit code': `Your Lotseal sign-in code is ${code}.`});
  await phone.sees('Lotseal needs your location');
});

test('signing out with a queue names what would be lost, and loses it only once confirmed', async ({
  phone,
  job,
  inspector,
}) => {
  await phone.setWorld({airplane: true});
  await phone.inspect(job);
  await phone.tap('Back to jobs');
  await phone.goTo('Profile');
  await phone.sees(inspector.name, inspector.phone, inspector.licenceNo);
  await phone.tap('Sign out');
  await expect(phone.page.getByRole('dialog')).toContainText(
    `Maize ${job.lotRef}`,
  );
  await phone.tap('Cancel');
  await phone.sees('1 upload pending');

  await phone.tap('Sign out');
  await phone.tap('Delete and sign out');
  await phone.field('E-mail').waitFor();
  await phone.setWorld({airplane: false});
  await phone.enterCode(inspector);
  await phone.sees('Synced just now');
  await expect(phone.card(job)).toContainText('Assigned');
  expect((await trace(job)).inspections).toEqual([]);
});

test('a passkey is added, signs in, cannot be replayed, and stops working once removed', async ({
  phone,
  inspector,
  page,
  context,
  request,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await phone.signIn(inspector);
  await phone.goTo('Profile');
  await phone.tap('Add a passkey');
  await phone.sees(/^Added /);
  await phone.signOut();

  const asserted = page.waitForRequest(
    sent => sent.method() === 'POST' && sent.url().endsWith('/sign-in/passkey'),
  );
  await phone.tap('Use a passkey');
  await phone.sees('Synced just now');
  const replay = await request.post((await asserted).url(), {
    data: (await asserted).postDataJSON(),
  });
  expect(replay.status()).toBe(403);

  await phone.goTo('Profile');
  await phone.tap(/^Remove the passkey/);
  await phone.seesNo(/^Added /);
  await phone.signOut();
  await phone.tap('Use a passkey');
  await phone.sees('That passkey was not accepted.');
});
