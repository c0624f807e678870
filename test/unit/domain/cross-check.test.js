import {crossCheck} from '../../../domain';
import {fc, forAll} from '../support/seeded';

const lot = {lotRef: 'DAW/MAI/1', commodity: 'maize'};
const check = (found, entry) =>
  crossCheck(
    {...lot, bagsCounted: 200, netKg: 10000, ...found},
    {...lot, bags: 200, netKg: 10000, ...entry},
  );

test.each([
  [5666.1, 5555],
  [10210.2, 10010],
  [9800, 10000],
])('a difference of exactly 2%% matches: %d against %d', (netKg, logged) => {
  expect(check({netKg}, {netKg: logged})).toEqual({
    result: 'match',
    qtyDiffPct: 2,
    reasons: [],
  });
});

test('for any entry, 2% either way matches and one hundredth more does not', () => {
  forAll(
    fc.integer({min: 1, max: 14_000_000}),
    fc.constantFrom(1, -1),
    (kg, way) => {
      const results = [0, 1].map(past =>
        check({netKg: (kg * (100 + 2 * way) + past * way) / 100}, {netKg: kg}),
      );
      expect(results.map(({result}) => result)).toEqual(['match', 'mismatch']);
      expect(
        parseFloat(results[1].reasons[0].split(' by ')[1]),
      ).toBeGreaterThan(2);
    },
  );
});

test.each([
  [{netKg: 9500}, {}, ['quantity differs by 5.0%']],
  [{netKg: 10204}, {}, ['quantity differs by 2.04%']],
  [{netKg: 10200.01}, {}, ['quantity differs by 2.0001%']],
  [{bagsCounted: 196}, {}, []],
  [{bagsCounted: 205}, {}, ['bag count differs by 2.5%']],
  [{bagsCounted: 200}, {bags: 196}, ['bag count differs by 2.04%']],
  [{lotRef: ' daw/mai/1 ', commodity: 'MAIZE '}, {}, []],
  [
    {lotRef: 'DAW/MAI/2', commodity: 'sorghum'},
    {},
    ['lot reference differs', 'commodity differs'],
  ],
  [{}, {bags: 0}, ['warehouse entry has no bags']],
])('%j against %j gives %j', (found, entry, reasons) => {
  expect(check(found, entry)).toMatchObject({
    result: reasons.length ? 'mismatch' : 'match',
    reasons,
  });
});

test.each([
  ['a trailing NUL', 'DAW/MAI/1\u0000'],
  ['a zero-width space', 'DAW/\u200bMAI/1'],
  ['full-width letters', 'ＤＡＷ/MAI/1'],
])('a lot reference with %s matches its plain form', (_, lotRef) => {
  expect(check({}, {lotRef}).result).toBe('match');
});

test('an entry of zero means that the lot has left', () => {
  expect(check({}, {netKg: 0, bags: 0})).toEqual({
    result: 'mismatch',
    qtyDiffPct: 100,
    reasons: ['warehouse entry is zero: the lot has left'],
  });
});
