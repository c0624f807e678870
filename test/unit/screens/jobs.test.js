import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY, HOUR, MINUTE, SECOND} from '../../../domain';
import {Handset} from '../support/handset';
import {renderApp, settle, tap} from '../support/render-app';

jest.useFakeTimers();

const groups = () =>
  screen
    .getAllByRole('heading')
    .map(heading => heading.props.children)
    .slice(1);

/** A row's text element gets a new props object each time that the row renders. */
const getRowProps = () =>
  screen.getAllByText(/^LOT\//).map(element => element.props);

async function passTime(ms) {
  for (let left = ms; left > 0; left -= MINUTE) {
    await settle(Math.min(left, MINUTE));
  }
}

test('a list of 500 jobs mounts fewer than 20 rows', async () => {
  await renderApp(await Handset.withJobs(500));
  expect(getRowProps().length).toBeLessThan(20);
});

test('a change to one of 500 jobs re-renders only its row', async () => {
  const phone = await Handset.withJobs(500);
  await renderApp(phone);
  const previousProps = getRowProps();

  act(() => phone.backend.changeJob('job-1', {warehouseName: 'Another store'}));
  await settle();

  const changedProps = getRowProps().filter(
    props => !previousProps.includes(props),
  );
  expect(screen.getByText(/^Another store/)).toBeOnTheScreen();
  expect(changedProps.map(props => props.children)).toEqual(['LOT/1']);
});

test.each([
  ['Africa/Lagos', '+01:00'],
  ['Africa/Accra', 'Z'],
])(
  'in %s a job changes group at midnight and at its due time, with no restart',
  async (timeZone, offset) => {
    jest.setSystemTime(new Date(`2027-03-09T23:59:30${offset}`));
    const phone = await Handset.withJobs(1);
    phone.backend.changeJob('job-0', {
      timeZone,
      dueAt: new Date(`2027-03-10T00:02:20${offset}`).toISOString(),
    });
    await renderApp(phone);

    const seen = [];
    for (const seconds of [28, 4, 136, 4]) {
      await passTime(seconds * SECOND);
      seen.push(...groups());
    }
    expect(seen).toEqual(['Upcoming', 'Today', 'Today', 'Overdue']);
  },
);

test('loading, never synced and no jobs each read differently', async () => {
  const phone = new Handset(0);
  phone.backend.online = false;
  await phone.launch();
  await phone.signIn();
  const services = phone.boot();
  let connect;
  const connecting = new Promise(resolve => (connect = resolve));
  await renderApp(
    {boot: () => services},
    {server: () => connecting.then(services.server)},
  );
  expect(screen.getByLabelText('Loading your jobs')).toBeOnTheScreen();

  connect();
  await settle();
  expect(groups()).toEqual(['Your jobs have not synced yet']);

  phone.backend.online = true;
  await settle(5 * SECOND);
  expect(groups()).toEqual(['No jobs assigned yet.']);
});

test('a damaged draft, a wrong clock and work unsent for over a day are each called out', async () => {
  const phone = await Handset.withJobs(2);
  phone.backend.network = name => (name === 'sendRecord' ? 'down' : 'ok');
  await phone.inspect(phone.jobs[0]);
  phone.disk.current.set(
    `${phone.inspector.id}/work/job-1`,
    '{"version":1,"val',
  );
  jest.setSystemTime(Date.now() + DAY + HOUR);
  phone.skewMs = -Date.now();
  await renderApp(phone);

  for (const words of [
    'Saved work on lot LOT/1 is damaged',
    'This phone’s date or time is wrong',
    '1 upload pending · Unsent for over a day',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('the outbox offers Done once the phone is online and nothing is queued', async () => {
  const phone = await Handset.withJobs(1);
  await phone.setOnline(false);
  await phone.inspect(phone.jobs[0]);
  await renderApp(phone);
  await tap(/1 upload pending/);

  await act(() => phone.setOnline(true));

  expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
});

test('the outbox still offers Check connection while the check is pending', async () => {
  const phone = await Handset.withJobs(1);
  phone.backend.online = false;
  await renderApp(phone);
  await tap(/No connection/);

  fireEvent.press(screen.getByRole('button', {name: 'Check connection'}));

  expect(
    screen.getByRole('button', {name: 'Check connection'}),
  ).toBeOnTheScreen();
  await settle();
});
