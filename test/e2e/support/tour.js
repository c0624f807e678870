// A day's work that passes through every screen. `stop(name)` is called at each.
import {sampleJobs} from '../../../dev/sample-data';
import {assign, decide, latestCode, platform} from '../../support/platform';
import {unique} from '../../support/samples';

async function signIn(phone, inspector, stop) {
  await phone.launch();
  await phone.sees('Lotseal');
  await stop('sign-in');
  await phone.type({'E-mail': inspector.email});
  await phone.tap('Send code');
  await phone.type({'6-digit code': '12'});
  await phone.tap('Sign in');
  await phone.sees('A code has 6 digits');
  await stop('sign-in-code');
  await phone.type({'6-digit code': await latestCode(inspector)});
  await phone.sees('Lotseal needs your location');
  await stop('location-intro');
  await phone.tap('Continue');
  await phone.sees('No jobs assigned yet.');
  await stop('jobs-empty');
  await phone.goTo('Logbook');
  await phone.sees('No inspections yet');
  await stop('logbook-empty');
  await phone.goTo('Jobs');
}

async function planAndStart(phone, {maize}, stop) {
  await phone.card(maize).click();
  await phone.tap('Grade table');
  await stop('job-detail');
  await phone.tap('Back');
  await phone.sees('44 m');
  await stop('jobs');
  await phone.tap('Filters');
  await stop('jobs-filters');
  await phone.tap(/^Show/);
  await phone.card(maize).click();
  await phone.setWorld({place: 'denied'});
  await phone.tap('Start inspection');
  await phone.sees('Location permission is denied');
  await stop('start-denied');
  await phone.setWorld({place: 'weak'});
  await phone.tap('Allow location');
  await phone.sees('340 m');
  await stop('start-weak');
  await phone.setWorld({place: 'far'});
  await phone.tap('Start anyway');
  await stop('start-far');
  await phone.setWorld({place: 'warehouse', airplane: true});
}

async function inspectMaize(phone, stop) {
  await phone.count('190');
  await stop('quantity');
  await phone.tap('Count by stacks');
  for (const layers of ['5', '4']) {
    await phone.tap('Add a stack');
    await phone.type({'Bags a layer': '20', Layers: layers, 'Loose bags': '5'});
  }
  await phone.tap('Check-weigh');
  await phone.type({'Tare of one empty bag': '1'});
  for (const kg of ['52', '52,4', '51.6', '47', '52']) {
    await phone.type({'Gross weight of a bag': kg});
    await phone.tap('Add');
  }
  await stop('quantity-worksheets');
  await phone.tap('Review');
  await stop('faults');
  await phone.type({
    Moisture: '12.5',
    'Foreign matter': '0.8',
    'Broken/damaged': '4',
    Aflatoxin: '4',
  });
  await phone.choose('Grade 2');
  await stop('quality');
  await phone.goTo('Notes');
  await phone.type({
    'Certification notes':
      'Dry store, bags on pallets. Malam Ɗanjuma was present.',
  });
  await stop('notes');
  await phone.takePhotos(4);
  await stop('photos');
  await phone.tap('Open camera');
  await stop('camera');
  await phone.tap('Done');
  await phone.tap('View photo 2');
  await stop('photo');
  await phone.tap('Close');
  await phone.goTo('Quality');
  await phone.tap('Weigh out the defects');
  await phone.weighOutMaize();
  await phone.type({Aflatoxin: '14'});
  await phone.choose('Wet or torn bags');
  await phone.choose('Photo 2');
  await stop('quality-worksheets');
  await phone.type({Aflatoxin: '4'});
}

async function submitAndRevise(phone, {maize}, stop) {
  await phone.tap('Review');
  await stop('review');
  await phone.declareAndSubmit();
  await stop('status-queued');
  await phone.tap('Back to jobs');
  await stop('jobs-offline');
  await phone.goTo('Profile');
  await phone.tap('Sign out');
  await stop('sign-out');
  await phone.tap('Cancel');
  await phone.tap(/1 upload pending/);
  await stop('outbox');
  await phone.card(maize).click();
  await phone.tap('View status');
  await phone.setWorld({airplane: false});
  await phone.seesStatus('Mismatch');
  await phone.sees('3 revisions left');
  await stop('status-mismatch');
  await phone.tap('Revise');
  await phone.tap(/^Stack 2/);
  await phone.type({'Loose bags': '15'});
  await phone.tap('Review');
  await stop('review-revision');
  await phone.declareAndSubmit();
  await phone.seesStatus('Verified');
  await decide(maize, 'certified');
  await phone.seesStatus('Certified');
  await stop('status');
  await phone.tap('Back to jobs');
}

async function gradeOtherCrops(phone, {cocoa, cashew}, stop) {
  const search = phone.control('searchbox', 'Search jobs');
  await search.fill('cocoa');
  await phone.start(cocoa);
  await phone.count('160', '62.5');
  await phone.goTo('Quality');
  await phone.tap(/^Sample 48/);
  await phone.tap('Cut test');
  await phone.tap('Use 300');
  await phone.button(/^Slaty/).click({clickCount: 11});
  await stop('cut-test');
  await phone.leaveForm();
  await search.fill('cashew');
  await phone.start(cashew);
  await phone.goTo('Quality');
  await phone.tap('Outturn test');
  await phone.sortCashew();
  await stop('outturn');
  await platform.cancel(cashew.id, 'The producer withdrew the lot.');
  await phone.sees('Read-only draft');
  await stop('read-only-draft');
  await phone.leaveForm();
  await search.fill('millet');
  await stop('jobs-no-matches');
}

async function lookBack(phone, {maize}, stop) {
  await phone.goTo('Logbook');
  await phone.sees('2 records');
  await stop('logbook');
  await phone.tap('Filters');
  await stop('logbook-filters');
  await phone.tap(/^Show/);
  await phone.card(maize).first().click();
  await phone.sees('Intact');
  await stop('record');
  await phone.tap('Back');
  await phone.goTo('Profile');
  await stop('profile');
}

export async function tour(phone, inspector, stop, jobChanges) {
  await signIn(phone, inspector, stop);
  const jobs = {};
  for (const sample of sampleJobs()) {
    const own = {
      id: unique('job'),
      inspectorId: inspector.id,
      warehouseId: inspector.id + sample.warehouseId,
    };
    jobs[sample.commodity] = await assign(inspector, {
      ...sample,
      ...own,
      ...jobChanges?.(sample),
    });
  }
  await planAndStart(phone, jobs, stop);
  await inspectMaize(phone, stop);
  await submitAndRevise(phone, jobs, stop);
  await gradeOtherCrops(phone, jobs, stop);
  await lookBack(phone, jobs, stop);
}
