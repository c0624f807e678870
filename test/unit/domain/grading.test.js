import {
  bagsToSample,
  builtInStandards,
  cashewOutturn,
  drawBags,
  explainGrade,
  gradesOf,
  suggestGrade,
} from '../../../domain';
import {weightAtMoisture} from '../../../domain/quality/advice';
import {standardSchema} from '../../../domain/schemas/standard';
import {fc, forAll} from '../support/seeded';

const {
  'gcx-maize-2019': maize,
  'cocoa-cut-test': cocoa,
  'cashew-outturn': cashew,
} = builtInStandards;

// The published limits, best grade first. ">" marks a minimum.
const published = {
  'gcx-maize-2019': [
    10,
    'moisture 13; foreignMatter 0.5 1 1.5 3; inorganic 0.25 0.5 0.75 1.5; broken 2 4 6 10; insectDamaged 1 3 5 7; rotten 2.5 5 6.5 10; immature 1 2 3 5',
  ],
  'gcx-sorghum-2019': [
    5,
    'moisture 12.5; foreignMatter 0.6 0.7 0.8 0.9; broken 1 2 3 4; immature 1 2 3 4; rotten 0; unthreshed 0.25 0.5 0.75 0.75; >thousandKernelG 30 28 27 26',
  ],
  'gcx-soybean-2019': [
    15,
    'moisture 12; inorganic 0.5 1 2 3; organic 0.25 0.5 0.75 0.75; broken 2 4 6 10; insectDamaged 0.4 0.8 1.5 1.8; rotten 1.3 2.5 3 3.2; immature 1 2 3 5; >testDensity 70',
  ],
  'gcx-sesame-2019': [
    4,
    'moisture 6; foreignMatter 0.5 1.5 2 2.5; broken 0.5 4 6 10; discoloured 0.5 2 3 5',
  ],
  'gcx-paddy-2019': [
    10,
    'moisture 14; foreignMatter 1.1 1.25 1.75 2.5; immature 1.5 1.75 4.75 9; heatDamaged 1.5 2.1 3.2 5.6; admixture 2.5 4.5 7 10',
  ],
  'gcx-parboiled-rice-2019': [
    10,
    'moisture 13.5; foreignMatter 0.2 0.5 0.7 1; broken 5 10 15 20; immature 1.5 2 3.5 5; heatDamaged 1.5 2.5 3.5 5; discoloured 0; admixture 4 6 8 14; paddy 0.05 0.1 0.2 0.25',
  ],
  'gcx-milled-rice-2019': [
    10,
    'moisture 13.5; foreignMatter 0.2 0.5 0.7 1; broken 5 10 15 25; immature 1.5 2 3.5 5; heatDamaged 3 5 7 10; discoloured 0; admixture 3 5 7 10; paddy 0.05 0.1 0.2 0.25',
  ],
  'cocoa-cut-test': [
    null,
    'mouldy 3 4; slaty 3 8; otherDefects 3 6; moisture 7.5',
  ],
  'cashew-outturn': [null, '>outturn 48 43'],
};

test('there are nine built-in tables', () => {
  expect(Object.keys(builtInStandards)).toEqual(Object.keys(published));
});

describe.each(Object.entries(published))(
  '%s',
  (id, [aflatoxinLimitPpb, rows]) => {
    const table = builtInStandards[id];
    const factors = rows.split('; ').map(row => {
      const [name, ...limits] = row.split(' ');
      return {
        key: name.replace('>', ''),
        worse: name.startsWith('>') ? -1 : 1,
        limits: limits.map(Number),
      };
    });

    test('passes the schema that a platform’s table must, with these factors', () => {
      expect(standardSchema.parse(table)).toEqual({
        ...table,
        aflatoxinLimitPpb,
      });
      expect(suggestGrade(table, {}).missing).toEqual(
        factors.map(({key}) => key),
      );
    });

    test.each(factors)(
      '$key earns its grade on each limit, and loses it just past',
      ({key, worse, limits}) => {
        for (const limit of limits) {
          const next = limits.findIndex(other => worse * (other - limit) > 0);
          expect(suggestGrade(table, {[key]: limit}).grade).toBe(
            table.grades[limits.indexOf(limit)],
          );
          expect(
            suggestGrade(table, {[key]: limit + worse * 0.01}),
          ).toMatchObject({
            grade: table.grades[next] ?? 'Substandard',
            limitedBy: [key],
          });
        }
      },
    );

    test('a worse reading never gives a better grade', () => {
      const all = [...factors, {key: 'damaged', worse: 1, limits: [20]}];
      const around = ({limits}) =>
        fc.option(
          fc.nat(Math.round(Math.max(...limits) * 115)).map(n => n / 100),
          {freq: 2},
        );
      const readings = fc.record(
        Object.fromEntries(all.map(factor => [factor.key, around(factor)])),
      );
      const rank = each =>
        gradesOf(table).indexOf(suggestGrade(table, each).grade);
      forAll(
        readings,
        fc.constantFrom(...all),
        fc.nat(300),
        (before, {key, worse}, by) => {
          const worsened = hundredths =>
            rank({
              ...before,
              [key]: (before[key] ?? 0) + (worse * hundredths) / 100,
            });
          expect(worsened(by)).toBeGreaterThanOrEqual(worsened(0));
        },
      );
    });
  },
);

test('a typed total is held against the sum of its parts’ limits, and leaves the parts missing', () => {
  expect(suggestGrade(maize, {damaged: 6.5}).grade).toBe('Grade 1');
  expect(
    suggestGrade(maize, {moisture: 12, foreignMatter: 0.4, damaged: 6.51}),
  ).toEqual({
    grade: 'Grade 2',
    limitedBy: ['damaged'],
    missing: ['inorganic', 'broken', 'insectDamaged', 'rotten', 'immature'],
  });
  expect(
    suggestGrade(builtInStandards['gcx-soybean-2019'], {foreignMatter: 0.76})
      .grade,
  ).toBe('Grade 2');
});

test('a suggestion names its cause', () => {
  const readings = {broken: 3.1};
  expect(
    explainGrade(maize, readings, suggestGrade(maize, readings)),
  ).toMatchObject({
    headline: 'Grade 2 at best',
    causes: ["Broken 3.1% is over Grade 1's 2%."],
  });
});

describe('published examples', () => {
  test.each([
    [270, 21, 49.47],
    [260, 24, 47.97],
    [216, 36, 41.27],
  ])(
    '%d g good and %d g half-value kernels turn out %d lb',
    (goodKernelG, halfValueKernelG, pounds) => {
      expect(
        cashewOutturn({sampleG: 1000, goodKernelG, halfValueKernelG}),
      ).toBe(pounds);
    },
  );

  test('1,000 kg at 25% moisture is 872 kg at 14%', () => {
    expect(weightAtMoisture(1000, 25, 14)).toBe(872);
  });

  test('0.8% mouldy and 2.5% slaty is within Grade I', () => {
    expect(suggestGrade(cocoa, {mouldy: 0.8, slaty: 2.5}).grade).toBe(
      'Grade I',
    );
  });
});

describe('sampling', () => {
  test('follows each table’s rule, rounding up', () => {
    expect(
      [1, 24, 25, 250, 251, 100_000].map(bags => bagsToSample(maize, bags)),
    ).toEqual([1, 24, 25, 25, 26, 10_000]);
    expect([10, 11, 160].map(bags => bagsToSample(cocoa, bags))).toEqual([
      3, 4, 48,
    ]);
    expect([1, 175, 357].map(bags => bagsToSample(cashew, bags))).toEqual([
      1, 14, 29,
    ]);
  });

  test('draws the list that the record format documents', () => {
    expect(drawBags(1, 200, 3)).toEqual([72, 87, 195]);
  });

  test('draws distinct bags of the lot, as many as asked', () => {
    forAll(
      fc.integer({min: 1, max: 2 ** 31 - 2}),
      fc.integer({min: 1, max: 3000}),
      (seed, bags) => {
        const drawn = drawBags(seed, bags, bagsToSample(maize, bags));
        expect(new Set(drawn.filter(bag => bag >= 1 && bag <= bags)).size).toBe(
          bagsToSample(maize, bags),
        );
      },
    );
  });
});

test.each([
  [[{limits: [1, 2, 3]}], /one for each of the 2 grades/],
  [[{limits: [2, 1]}], /worse grade cannot have a stricter/],
  [[{limits: [1.234]}], /two decimals/],
  [[{}, {}], /used twice/],
  [[{key: 'constructor'}], /reserved/],
  [[{partOf: 'damaged', bound: 'min'}], /maximum percentages/],
  [[{within: 'stones'}], /must name another factor/],
])('a platform’s table with factors %j is refused', (factors, cause) => {
  const table = {
    ...cocoa,
    factors: factors.map(changes => ({
      key: 'sand',
      label: 'Sand',
      limits: [1],
      ...changes,
    })),
  };
  expect(standardSchema.safeParse(table).error.issues[0].message).toMatch(
    cause,
  );
});
