import {assign, enrol, platform, trace} from '../support/platform';
import {expect, test, toServer} from './support/fixtures';

const isRecordWrite = route =>
  route.request().postData()?.includes('/inspections/');

/** Everything in async-storage. */
async function readStorage() {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const values = [JSON.stringify(localStorage)];
  for (const {name} of await indexedDB.databases()) {
    const db = await done(indexedDB.open(name));
    for (const store of db.objectStoreNames) {
      values.push(
        JSON.stringify(
          await done(db.transaction(store).objectStore(store).getAll()),
        ),
      );
    }
  }
  return values.join();
}

test('the sign-in survives a restart through the secrets service, and async-storage holds no token', async ({
  phone,
  job,
  inspector,
  page,
}) => {
  await phone.launch();
  await phone.inspect(job);
  await phone.seesStatus('Verified');
  const stored = await page.evaluate(readStorage);
  expect(stored).toContain(inspector.licenceNo);
  expect(stored).not.toMatch(/eyJ|token/i);
});

test('Submit tapped twice, with the reply lost and a restart, gives one record and one verdict', async ({
  phone,
  job,
  page,
}) => {
  await phone.start(job);
  await phone.fillMaize();
  await phone.tap('Review');
  await phone.choose(/^I declare/);
  await page.route(/documents:commit/, route =>
    isRecordWrite(route)
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await phone
    .button('Submit')
    .evaluate(button => [button.click(), button.click()]);
  await expect.poll(async () => (await trace(job)).job.state).toBe('verified');
  await phone.tap('Back to jobs');
  await phone.sees('1 upload pending');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await phone.launch();
  await expect(phone.card(job)).toContainText('Verified');
  await phone.seesNo(/pending|not sent/i);
  await phone.goTo('Logbook');
  await phone.sees(/^1 record$/);
  expect(await trace(job)).toMatchObject({
    inspections: [{revision: 0}],
    verifications: [{result: 'match'}],
  });
});

test('when every request gets a top-up page, nothing counts as sent and the banner points to data', async ({
  phone,
  job,
  page,
  context,
}) => {
  await context.setOffline(true);
  await phone.start(job);
  await phone.fillMaize();
  await phone.takePhotos(1);
  await phone.submit();
  await page.route(toServer, route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Top up to keep browsing</h1>',
    }),
  );
  await context.setOffline(false);
  await phone.launch();

  await phone.tap('No connection. Check your data · 1 upload pending');
  await phone.sees(/Next try in .* 0 of 1 photo uploaded/);
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await phone.sees('Nothing is waiting');
  await expect.poll(async () => (await trace(job)).job.state).toBe('verified');
});

test('a top-up page in answer to the record itself does not count as sent', async ({
  phone,
  job,
  page,
}) => {
  await page.route(/documents:commit/, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Top up</h1>'}),
  );
  await phone.inspect(job);
  await phone.sees(/Next try in/, /Check your signal and your data balance/);
  await phone.seesStatus('Queued');
});

test('an offline start keeps three jobs and an editable draft, and a job assigned meanwhile shows within 5 s of the link’s return', async ({
  phone,
  job,
  inspector,
}) => {
  const others = [
    await assign(inspector, {lotRef: 'B/2'}),
    await assign(inspector, {lotRef: 'C/3'}),
  ];
  await phone.card(others[1]).waitFor();
  await phone.start(job);
  await phone.sees('Saved on this phone');
  await phone.setWorld({airplane: true});
  await phone.launch();

  await phone.count();
  await expect(phone.field('Total net weight')).toHaveValue('10,000');
  await phone.leaveForm();
  await phone.sees(
    'Offline',
    /^Last synced/,
    job.lotRef,
    'B/2',
    'C/3',
    'Draft on this phone',
  );
  await phone.seesNo(/reassigned/i);

  const late = await assign(inspector, {lotRef: 'D/4'});
  await phone.setWorld({airplane: false});
  await expect(phone.card(late)).toBeVisible({timeout: 5000});
});

test('while Auth never answers, saved jobs and the draft open at once', async ({
  phone,
  job,
  page,
}) => {
  await phone.start(job);
  await phone.count();
  await phone.sees('Saved on this phone');
  await page.route(/identitytoolkit/, () => {});
  await phone.launch();
  await expect(phone.field('Counted bags')).toHaveValue('200');
  await phone.leaveForm();
  await expect(phone.card(job)).toContainText('In progress');
});

test('after a 503 ends one inspector’s sign-in, another sees and sends none of the work, and the first gets it back', async ({
  phone,
  job,
  inspector,
  page,
}) => {
  await phone.setWorld({airplane: true});
  await phone.inspect(job);
  await page.route(toServer, route =>
    route.fulfill({status: 503, json: {error: {message: 'UNAVAILABLE'}}}),
  );
  await phone.setWorld({airplane: false});
  await phone.launch();
  await phone.tap('Sign in again to sync · 1 upload pending');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await phone.tap('Sign in again');

  await phone.enterCode(await enrol());
  await phone.tap('Continue');
  await phone.sees('No jobs assigned yet.', 'Synced just now');
  await phone.goTo('Logbook');
  await phone.sees('No inspections yet');
  expect((await trace(job)).inspections).toEqual([]);
  await phone.signOut();

  await phone.enterCode(inspector);
  await expect(phone.card(job)).toContainText('Verified');
});

test('a suspension pauses the queue and keeps the work, and reinstatement sends it', async ({
  phone,
  job,
  inspector,
}) => {
  await phone.setWorld({airplane: true});
  await phone.inspect(job);
  await platform.putInspector({...inspector, active: false});
  await phone.setWorld({airplane: false});
  await phone.sees('Account suspended', /Next try in/);
  await phone.seesStatus('Queued');

  await platform.putInspector(inspector);
  await phone.seesStatus('Verified');
});

test('a record is sent when the inspector is reinstated while its denial is in flight', async ({
  phone,
  page,
  job,
  inspector,
}) => {
  async function suspendDuringRequest(route) {
    await platform.putInspector({...inspector, active: false});
    const response = await route.fetch();
    expect(response.status()).toBe(403);
    await platform.putInspector({...inspector, active: true});
    await route.fulfill({response});
  }
  await phone.setWorld({airplane: true});
  await phone.inspect(job);
  await page.route(/documents:commit/, suspendDuringRequest, {times: 1});

  await phone.setWorld({airplane: false});

  await phone.seesStatus('Verified');
});
