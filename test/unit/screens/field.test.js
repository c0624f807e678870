import {fireEvent, screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {HOUR, SECOND} from '../../../domain';
import {Handset} from '../support/handset';
import {renderApp, settle, tap} from '../support/render-app';

jest.useFakeTimers();

async function atStart() {
  const gps = await renderApp(await Handset.withJobs(1));
  await tap(/LOT\/0/);
  await tap('Start inspection');
  return gps;
}

async function inForm(photos, standIns) {
  const phone = await Handset.withJobs(1);
  phone.workspace.openForm.set('job-0');
  await phone.draft(phone.jobs[0], photos);
  await renderApp(phone, standIns);
  return phone;
}

async function inCamera(photos, capture) {
  function Viewfinder({onReady}) {
    useEffect(() => onReady({hasTorch: false, capture}), [onReady]);
    return null;
  }
  const phone = await inForm(photos, {
    camera: {request: async () => true, Viewfinder},
  });
  await tap(/^Photos/, 'tab');
  await tap('Open camera');
  return phone;
}

test('a three-hour-old fix at the warehouse does not start the job, and a fresh one 2 km away asks for a reason', async () => {
  const gps = await atStart();
  await gps.report(0, {at: Date.now() - 3 * HOUR});
  expect(screen.getByText('Looking for a GPS fix…')).toBeOnTheScreen();
  await gps.report(2000);
  expect(
    screen.getByText('You are 2.0 km from the warehouse'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
});

test('fixes of 900 and 300 m show progress, one of 80 m starts, and then the GPS stops', async () => {
  const gps = await atStart();
  for (const accuracyM of [900, 300]) {
    await gps.report(0, {accuracyM});
    expect(screen.getByText(`${accuracyM} m`)).toBeOnTheScreen();
  }
  await gps.report(0, {accuracyM: 80});
  expect(screen.getByLabelText('Counted bags')).toBeOnTheScreen();
  expect(gps.watchers.size).toBe(0);
});

test('with no fix at all the advice is to step outside', async () => {
  await atStart();
  await settle(10 * SECOND);
  expect(screen.getByText('Step outside')).toBeOnTheScreen();
});

test('a fix that has grown old while the screen stood open no longer starts the job', async () => {
  const gps = await atStart();
  await gps.report(2000);
  await settle(HOUR);
  expect(screen.queryByRole('button', {name: 'Start anyway'})).toBeNull();
});

test('a capture that never returns gives an error within 15 s, with the draft intact', async () => {
  await inCamera(2, () => new Promise(() => {}));
  await tap('Take photo');
  await settle(14 * SECOND);
  expect(screen.getByText(/^The camera did not answer/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 10 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test('five fast taps at nine photos make exactly ten', async () => {
  const phone = await inCamera(9, async () => 'shot');
  for (let taps = 0; taps < 5; taps++) {
    fireEvent.press(screen.getByRole('button', {name: 'Take photo'}));
  }
  await settle();
  expect(screen.getByText('10 of 10 photos')).toBeOnTheScreen();
  expect(phone.disk.files.size).toBe(10);
});

test('the form says "not saved" for as long as the disk is full', async () => {
  const phone = await inForm(0);
  phone.disk.full = true;
  fireEvent.changeText(screen.getByLabelText('Counted bags'), '201');
  expect(screen.queryByText('Saved on this phone')).toBeNull();
  await settle(30 * SECOND);
  expect(screen.getByText('Not saved: storage is full')).toBeOnTheScreen();

  phone.disk.full = false;
  await settle(4 * SECOND);
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('the save indicator stays on "Saving…" between keystrokes', async () => {
  await inForm(0);
  for (const text of ['2', '20', '201', '2010']) {
    fireEvent.changeText(screen.getByLabelText('Counted bags'), text);
    await settle(300);
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  }
});

test('the crash screen shows no detail, and leads back to the jobs with the draft kept', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await inForm(0, {
    keepAwake() {
      throw new Error('TurboModule missing');
    },
  });
  quiet.mockRestore();
  expect(screen.queryByText(/TurboModule/)).toBeNull();
  await tap('Back to my jobs');
  expect(screen.getByText('Draft on this phone')).toBeOnTheScreen();
});
