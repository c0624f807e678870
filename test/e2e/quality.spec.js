import {assign, trace} from '../support/platform';
import {expect, test} from './support/fixtures';

/** Inspects a job that was never opened, entirely offline, and gives its trace once verified. */
async function inspectOffline({phone, inspector}, terms, grade, commodity) {
  const job = await assign(inspector, terms);
  await phone.signIn(inspector);
  await phone.sees('44 m');
  await phone.setWorld({airplane: true});
  await phone.launch();
  await phone.start(job);
  await phone.count();
  await phone.type({Commodity: commodity ?? job.commodity});
  await phone.goTo('Quality');
  await grade();
  await phone.tap('Review');
  await phone.sees('Agrees with the warehouse entry.');
  await phone.declareAndSubmit();
  await phone.setWorld({airplane: false});
  await phone.seesStatus('Verified');
  const {inspections, verifications} = await trace(job);
  return {...inspections[0], ...verifications[0]};
}

test('maize is graded by worksheet, with aflatoxin over the limit and a grade above the suggestion', async ({
  phone,
  inspector,
}) => {
  const sealed = await inspectOffline({phone, inspector}, {}, async () => {
    await phone.tap('Average several readings');
    for (const reading of ['11', '13,5']) {
      await phone.type({'Meter reading': reading});
      await phone.tap('Add');
    }
    await phone.sees('2.5 points apart', 'Suggested: Grade 1 at best');
    await phone.tap('Weigh out the defects');
    await phone.weighOutMaize();
    await expect(phone.field('Broken/damaged')).not.toBeEditable();
    await phone.type({Aflatoxin: '14'});
    await phone.sees(
      /^Suggested: Grade 2$/,
      "Broken 3.1% is over Grade 1's 2%.",
      'Aflatoxin 14 ppb is over the limit of 10 ppb',
    );
    await phone.choose('Grade 1');
    await phone.type({'Reason for the better grade': 'To be screened'});
    await phone.choose('Live insects');
  });
  expect(sealed).toMatchObject({
    moisturePct: 12.25,
    foreignMatterPct: 0.8,
    damagedPct: 5.1,
    aflatoxinOverLimit: true,
    suggestion: {
      grade: 'Grade 2',
      limitedBy: ['foreignMatter', 'broken'],
      missing: [],
    },
    flags: ['grade_above_suggestion', 'aflatoxin_over_limit', 'live_insects'],
  });
  await phone.tap('View the record');
  await expect(
    phone.text('Aflatoxin 14 ppb is over the limit'),
  ).toBeInViewport();
});

test('cocoa is graded by cut test', async ({phone, inspector}) => {
  const terms = {
    commodity: 'cocoa',
    standard: 'cocoa-cut-test',
    requestedGrade: 'Grade I',
  };
  const sealed = await inspectOffline({phone, inspector}, terms, async () => {
    await phone.type({Moisture: '7', 'Foreign matter': '0'});
    await phone.tap('Cut test');
    await phone.tap('Use 300');
    await phone.button(/^Slaty/).click({clickCount: 10});
    await phone.sees('Suggested: Grade II');
    await phone.tap('Undo: slaty');
    await phone.type({'Beans in 100 g': '104'});
    await phone.sees('Requested grade met', 'Medium');
    await phone.choose('Grade I');
  });
  expect(sealed).toMatchObject({
    damagedPct: 3,
    cutTest: {beansCut: 300, counts: {slaty: 9}, beansPer100g: 104},
    suggestion: {grade: 'Grade I'},
  });
});

test('cashew is graded by outturn', async ({phone, inspector}) => {
  const terms = {
    commodity: 'cashew',
    standard: 'cashew-outturn',
    requestedGrade: 'Good',
  };
  const sealed = await inspectOffline({phone, inspector}, terms, async () => {
    await phone.type({Moisture: '11', 'Foreign matter': '0'});
    await phone.tap('Outturn test');
    await phone.sortCashew();
    await phone.sees('49.47 lb', 'the lot would weigh 9,889 kg');
    await phone.choose('Excellent');
  });
  expect(sealed).toMatchObject({
    damagedPct: 9.5,
    outturn: {sampleG: 1000, goodKernelG: 270},
    suggestion: {grade: 'Excellent'},
  });
});

test('a platform’s own table is graded and sealed like a built-in one', async ({
  phone,
  inspector,
}) => {
  const standardTable = {
    id: 'export-sesame',
    name: 'Export sesame',
    source: 'A buyer’s contract',
    commodity: 'sesame',
    grades: ['Premium', 'Standard'],
    factors: [
      {key: 'damaged', label: 'Damaged', limits: [1, 3]},
      {key: 'oil', label: 'Oil content', bound: 'min', limits: [52, 48]},
    ],
  };
  const terms = {
    commodity: 'sesame',
    standard: 'Export sesame',
    standardTable,
    requestedGrade: 'premium',
  };
  const sealed = await inspectOffline({phone, inspector}, terms, async () => {
    await phone.tap('More readings');
    await phone.type({
      Moisture: '5',
      'Foreign matter': '1',
      'Broken/damaged': '1',
      'Oil content': '50',
    });
    await phone.sees("Oil content 50% is under Premium's 52%.");
    await phone.choose('Standard');
  });
  expect(sealed).toMatchObject({
    standardTable,
    otherReadings: {oil: 50},
    suggestion: {grade: 'Standard', limitedBy: ['oil']},
  });
});

test('another commodity under an unknown standard gets the plain form, with its name and grade typed', async ({
  phone,
  inspector,
}) => {
  const grade = async () => {
    await phone.sees('Ginger rules');
    await phone.type({
      Moisture: '10',
      'Foreign matter': '1',
      'Broken/damaged': '2',
      'Your grade': 'Export',
    });
  };
  const sealed = await inspectOffline(
    {phone, inspector},
    {commodity: 'other', standard: 'Ginger rules'},
    grade,
    ' Ginger ',
  );
  expect(sealed).toMatchObject({
    commodity: 'Ginger',
    grade: 'Export',
    aflatoxinPpb: null,
    standardTable: null,
    suggestion: null,
  });
});
