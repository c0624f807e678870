import {
  bagWeightWarning,
  editQuantity,
  isNetWeightAllowed,
  outliersIn,
} from '../../../domain';
import {readQuantity} from '../../../domain/quantity/read-quantity';
import {aDraft, aJob} from '../../support/samples';
import {fc, forAll} from '../support/seeded';

const typed = quantity => aDraft(aJob(), {quantity}).quantity;
const read = quantity => readQuantity(typed(quantity));
const faultsIn = quantity =>
  read(quantity).faults.map(({field, message}) => `${field}: ${message}`);
const weighing = (mode, figures, typing = '') => ({
  mode,
  tareKg: '1',
  gross: {figures, typing},
});
const stack = (bagsPerLayer, layers, looseBags = '') => ({
  bagsPerLayer,
  layers,
  looseBags,
});

test('203 bags of 50.1 kg weigh exactly 10170.3 kg', () => {
  expect(read({bagsCounted: '203', avgBagKg: '50,1'}).findings.netKg).toBe(
    10170.3,
  );
});

test('an edit of exactly 1% is accepted, and no more', () => {
  expect(
    [12948.2, 12948.21, 12691.8, 12691.79].map(netKg =>
      isNetWeightAllowed({bagsCounted: 200, avgBagKg: 64.1, netKg}),
    ),
  ).toEqual([true, false, true, false]);
  forAll(
    fc.integer({min: 1, max: 100_000}),
    fc.integer({min: 100, max: 15_000}),
    (bagsCounted, hundredths) => {
      const most = Math.floor((bagsCounted * hundredths * 101) / 100);
      const allows = net =>
        isNetWeightAllowed({
          bagsCounted,
          avgBagKg: hundredths / 100,
          netKg: net / 100,
        });
      expect([allows(most), allows(most + 1)]).toEqual([true, false]);
    },
  );
});

test('changing the count drops an edit of the net weight, and changing the lot reference keeps it', () => {
  const edited = typed({netKg: '10,050'});
  expect(
    readQuantity(editQuantity(edited, {bagsCounted: '201'})).netKg.value,
  ).toBe(201 * 50);
  expect(
    readQuantity(editQuantity(edited, {bagsCounted: '199'})).netKg.value,
  ).toBe(9950);
  expect(readQuantity(editQuantity(edited, {lotRef: 'A'})).netKg.value).toBe(
    10050,
  );
});

test.each([
  [{bagsCounted: ''}, 'bagsCounted: Required.'],
  [{bagsCounted: '0'}, 'bagsCounted: Must be from 1 to 100,000 bags.'],
  [{bagsCounted: '100,001'}, 'bagsCounted: Must be from 1 to 100,000 bags.'],
  [{bagsCounted: '20.5'}, 'bagsCounted: Enter a whole number.'],
  [{avgBagKg: '150.01'}, 'avgBagKg: Must be from 1 to 150 kg.'],
  [{netKg: ''}, 'netKg: Required.'],
  [{commodity: ' '}, 'commodity: Required.'],
  [{lotRef: 'x'.repeat(201)}, 'lotRef: At most 200 characters. Remove 1.'],
  [{stacks: [stack('20', '')]}, 'stacks.0.layers: Required.'],
  [
    {weighing: weighing('bags', Array(500).fill(51), '51')},
    'weighing.gross: At most 500 can be recorded.',
  ],
])('fault %#', (quantity, fault) => {
  expect(faultsIn(quantity)).toEqual([fault]);
  expect(read(quantity).findings).toBeNull();
});

test('a stack tally replaces the typed count, and a blank row adds nothing', () => {
  const {findings} = read({
    bagsCounted: '7',
    stacks: [stack('20', '5', '4'), stack('', ''), stack('12', '8')],
  });
  expect(findings).toMatchObject({
    bagsCounted: 200,
    netKg: 10000,
    stacks: [stack(20, 5, 4), stack(12, 8, 0)],
  });
});

test('check-weighing gives the mean less the tare, counting a weight typed but not added', () => {
  expect(
    read({weighing: weighing('bags', [51.2, 50.9], '51,5')}).findings,
  ).toMatchObject({
    avgBagKg: 50.2,
    netKg: 10040,
    weighing: {grossKg: [51.2, 50.9, 51.5]},
  });
});

test('where the whole lot was weighed, net is gross less tare', () => {
  expect(
    read({bagsCounted: '357', weighing: weighing('loads', [28480])}).findings,
  ).toMatchObject({netKg: 28123, avgBagKg: 78.78});
  expect(
    read({bagsCounted: '3', weighing: weighing('bags', [51, 51, 52])}).findings,
  ).toMatchObject({netKg: 151, avgBagKg: 50.33});
});

test('a bag far from the others stands out, and an unusual average only warns', () => {
  expect(outliersIn([52, 52.4, 47, 51.6, 52])).toEqual([2]);
  expect(outliersIn([52, 20])).toEqual([]);
  expect([50, 100, 5].map(kg => bagWeightWarning('maize', kg))).toEqual([
    null,
    null,
    expect.stringContaining('50 or 100 kg'),
  ]);
  expect(faultsIn({avgBagKg: '5'})).toEqual([]);
});
