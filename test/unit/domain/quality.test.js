import {
  builtInStandards,
  readDraft,
  slipWarning,
  spreadWarning,
  wetLotNote,
} from '../../../domain';
import {aDraft, aJob} from '../../support/samples';

const cocoa = {
  commodity: 'cocoa',
  standard: 'cocoa-cut-test',
  requestedGrade: 'Grade I',
};
const cashew = {
  commodity: 'cashew',
  standard: 'cashew-outturn',
  requestedGrade: 'Good',
};
const grams = {
  foreignMatter: '1',
  inorganic: '0.5',
  broken: '4',
  insectDamaged: '1',
  rotten: '0',
  immature: '0.25',
};

function read(quality, terms) {
  const job = aJob(undefined, terms);
  return readDraft(
    aDraft(job, {quality: {grade: 'Substandard', ...quality}}),
    job,
  ).quality;
}
const faultsIn = (...given) =>
  read(...given).faults.map(({field, message}) => `${field}: ${message}`);

describe('aflatoxin', () => {
  test.each([
    [{}, true],
    [{standard: 'House rules'}, true],
    [{commodity: 'sesame', standard: 'gcx-sesame-2019'}, true],
    [cocoa, false],
    [{...cocoa, aflatoxinLimitPpb: 4}, true],
  ])('under %j is required: %s', (terms, required) => {
    expect(faultsIn({aflatoxinPpb: ''}, terms)).toEqual(
      required ? ['aflatoxinPpb: Required.'] : [],
    );
  });

  test('zero is a reading, and the lower of two limits holds', () => {
    const isOver = (aflatoxinPpb, aflatoxinLimitPpb) =>
      read({aflatoxinPpb}, {aflatoxinLimitPpb}).findings.aflatoxinOverLimit;
    expect(read({aflatoxinPpb: '0'}).findings.aflatoxinPpb).toBe(0);
    expect([
      isOver('4', 4),
      isOver('4.01', 4),
      isOver('10', 15),
      isOver('10.01', 15),
    ]).toEqual([false, true, false, true]);
  });
});

test('the requested grade is met only with every factor measured and no disqualifying finding', () => {
  const measured = {defects: {sampleG: '200', grams}};
  const cases = [
    measured,
    {},
    {...measured, aflatoxinPpb: '11'},
    {...measured, conditions: [{kind: 'liveInsects', photoId: null}]},
    {damagedPct: '7'},
  ];
  expect(cases.map(quality => read(quality).assessment.requestedGrade)).toEqual(
    ['met', 'unproven', 'missed', 'missed', 'missed'],
  );
});

test('a grade better than the suggestion needs a reason, and a worse one does not', () => {
  expect(faultsIn({damagedPct: '7', grade: 'Grade 1'})).toEqual([
    'gradeReason: Required.',
  ]);
  expect(
    read({damagedPct: '7', grade: 'Grade 3', gradeReason: 'left over'}).findings
      .gradeReason,
  ).toBeNull();
});

describe('a worksheet decides its field, whatever was typed there', () => {
  test('moisture readings', () => {
    expect(
      read({
        moisturePct: '99',
        moistureReadings: {figures: [12.1, 12.4], typing: '12,9'},
      }).findings.moisturePct,
    ).toBe(12.47);
  });

  test('grams of defects, rounded half up', () => {
    const {findings, readings} = read({
      damagedPct: '99',
      defects: {sampleG: '200', grams},
    });
    expect([
      findings.foreignMatterPct,
      findings.damagedPct,
      readings.immature,
    ]).toEqual([0.5, 2.63, 0.13]);
  });

  test('a sheet with only foreign matter leaves the other total to be typed', () => {
    expect(
      read({defects: {sampleG: '200', grams: {foreignMatter: '3'}}}).findings,
    ).toMatchObject({foreignMatterPct: 1.5, damagedPct: 2});
  });

  test('the cut test', () => {
    const {findings, assessment} = read(
      {
        moisturePct: '7',
        cutTest: {
          beansCut: '300',
          taps: [...Array(10).fill('slaty'), 'mouldy'],
          beansPer100g: '',
        },
      },
      cocoa,
    );
    expect(findings).toMatchObject({
      damagedPct: 3.67,
      cutTest: {counts: {mouldy: 1, slaty: 10, otherDefects: 0}},
    });
    expect(assessment.suggestion).toEqual({
      grade: 'Grade II',
      limitedBy: ['slaty'],
      missing: [],
    });
  });
});

test.each(
  [
    [
      {defects: {sampleG: '6', grams}},
      {},
      'defects.sampleG: The parts weigh 6.25 g, more than the 6 g sample.',
    ],
    [
      {defects: {sampleG: '200', grams: {...grams, inorganic: '2'}}},
      {},
      'defects.inorganic: Cannot be more than the 1 g that it is part of.',
    ],
    [
      {defects: {sampleG: '200', grams: {...grams, rotten: ''}}},
      {},
      'defects.rotten: Required for the total. Enter 0 if there is none.',
    ],
    [
      {cutTest: {beansCut: '1', taps: ['slaty', 'slaty'], beansPer100g: ''}},
      cocoa,
      'cutTest.beansCut: 2 beans are tallied, more than the 1 cut.',
    ],
    [
      {
        outturn: {
          sampleG: '100',
          nutCount: '',
          goodKernelG: '90',
          halfValueKernelG: '11',
          defectiveG: '',
        },
      },
      cashew,
      'outturn.sampleG: The parts weigh 101 g, more than the 100 g sample.',
    ],
    [
      {moistureReadings: {figures: Array(20).fill(12), typing: '12'}},
      {},
      'moistureReadings: At most 20 can be recorded.',
    ],
    [{moisturePct: '100.01'}, {}, 'moisturePct: Must be from 0 to 100%.'],
  ].map(([quality, terms, fault]) => ({quality, terms, fault})),
)('refuses with $fault', ({quality, terms, fault}) => {
  expect(faultsIn(quality, terms)).toEqual([fault]);
});

test('a slip, a wide spread and a wet lot are remarked on, and block nothing', () => {
  expect(
    [1.3, 13, 45].map(
      value => slipWarning('moisture', value, 'maize') !== null,
    ),
  ).toEqual([true, false, true]);
  expect([spreadWarning([12, 14]), spreadWarning([12, 14.1])]).toEqual([
    null,
    expect.stringContaining('2.1 points apart'),
  ]);
  expect(wetLotNote(builtInStandards['gcx-paddy-2019'], 25, 1000)).toContain(
    '872 kg',
  );
  expect(
    [10, 10.1].map(pct =>
      wetLotNote(builtInStandards['cashew-outturn'], pct, null),
    ),
  ).toEqual([null, 'Moisture is over 10%.']);
  expect(faultsIn({moisturePct: '45'})).toEqual([]);
});
