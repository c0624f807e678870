import {DAY, lagosDay} from '../../../domain';
import {restoreSession} from '../../../src/services/session/session.store';
import {Handset} from '../support/handset';

jest.useFakeTimers();

test('a keychain that outlives a reinstall leads to a plain sign-in', async () => {
  const phone = await Handset.withJobs(1);
  phone.disk.current.clear();
  await phone.launch();
  expect([phone.workspace, phone.session.isUnconfirmed()]).toEqual([
    null,
    false,
  ]);
});

test('data restored without its key asks for a sign-in, with the reason, and the work is found again', async () => {
  const phone = await Handset.withJobs(1);
  await phone.setOnline(false);
  await phone.inspect(phone.jobs[0]);
  phone.disk.keychain.clear();
  await phone.launch();
  await phone.launch();
  expect([phone.workspace, phone.session.isUnconfirmed()]).toEqual([
    null,
    true,
  ]);

  await phone.signIn();
  expect(phone.item(phone.jobs[0]).syncState).toBe('queued');
});

test('a broken keystore wipes nothing, and the inspector can still sign in and work', async () => {
  const phone = await Handset.withJobs(1);
  await phone.draft(phone.jobs[0]);
  const broken = () =>
    Promise.reject(new Error('Could not initialize SharedPreferences'));
  const session = await restoreSession({
    ...phone.boot(),
    secrets: {getItem: broken, setItem: broken},
  });
  expect(session.workspace.get()).toBeNull();

  await session.signIn(phone.inspector);
  expect(session.workspace.get().work.items.get().get('job-0').syncState).toBe(
    'draft',
  );
});

test('signing out deletes the outbox and keeps drafts for their owner', async () => {
  const phone = await Handset.withJobs(2);
  await phone.setOnline(false);
  await phone.inspect(phone.jobs[0]);
  await phone.draft(phone.jobs[1]);
  await phone.session.signOut();
  await phone.launch();
  expect([phone.workspace, phone.session.isUnconfirmed()]).toEqual([
    null,
    false,
  ]);

  await phone.signIn();
  expect([...phone.workspace.work.outline.get().states]).toEqual([
    ['job-1', 'draft'],
  ]);
});

test('a licence that ended yesterday blocks Start and Submit after the clock resets to 1970', async () => {
  const phone = await Handset.withJobs(2);
  await phone.draft(phone.jobs[0]);
  phone.backend.inspector = {
    ...phone.inspector,
    licenceExpiry: lagosDay(new Date(Date.now() - DAY)),
  };
  phone.backend.notify();
  await phone.setOnline(false);
  phone.skewMs = -Date.now();
  await phone.launch();

  expect(phone.workspace.clock.isPhoneWrong()).toBe(true);
  await expect(phone.workspace.submit('job-0')).rejects.toThrow(
    'Your licence has expired.',
  );
  await expect(phone.draft(phone.jobs[1])).rejects.toThrow(
    'Your licence has expired.',
  );
});
