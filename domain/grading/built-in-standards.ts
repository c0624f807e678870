import type {Commodity} from '../commodity';
import type {Factor, Standard} from '../schemas/standard';

function factor(
  key: string,
  label: string,
  limits: number[],
  more: Partial<Factor> = {},
): Factor {
  return {
    key,
    label,
    limits,
    unit: '%',
    bound: 'max',
    partOf: null,
    within: null,
    instrument: false,
    ...more,
  };
}

const moisture = (limit: number) =>
  factor('moisture', 'Moisture', [limit], {instrument: true});

const damage = (key: string, label: string, limits: number[]) =>
  factor(key, label, limits, {partOf: 'damaged'});

function gcx(
  slug: string,
  commodity: Commodity,
  aflatoxinLimitPpb: number,
  factors: Factor[],
): Standard {
  const crop = slug.replace('-', ' ');
  return {
    id: `gcx-${slug}-2019`,
    name: `Ghana Commodity Exchange ${crop}, 2019`,
    source: `The Ghana Commodity Exchange's ${crop} contract of 2019. Later revisions were not checked.`,
    commodity,
    grades: ['Grade 1', 'Grade 2', 'Grade 3', 'Grade 4'],
    factors,
    aflatoxinLimitPpb,
    moistureFlagPct: null,
    sampling: {percent: 10, minBags: 25},
    worksheet: 'defects',
  };
}

const tables: Standard[] = [
  gcx('maize', 'maize', 10, [
    moisture(13),
    factor('foreignMatter', 'Foreign matter', [0.5, 1, 1.5, 3]),
    factor('inorganic', 'Inorganic matter', [0.25, 0.5, 0.75, 1.5], {
      within: 'foreignMatter',
    }),
    damage('broken', 'Broken', [2, 4, 6, 10]),
    damage('insectDamaged', 'Insect damaged', [1, 3, 5, 7]),
    damage('rotten', 'Rotten, diseased, discoloured', [2.5, 5, 6.5, 10]),
    damage('immature', 'Immature, shrivelled', [1, 2, 3, 5]),
  ]),
  gcx('sorghum', 'sorghum', 5, [
    moisture(12.5),
    factor(
      'foreignMatter',
      'Screenings, foreign matter, trash',
      [0.6, 0.7, 0.8, 0.9],
    ),
    damage('broken', 'Chipped, broken', [1, 2, 3, 4]),
    damage('immature', 'Immature, shrivelled', [1, 2, 3, 4]),
    damage('rotten', 'Rotten, diseased, discoloured', [0]),
    factor('unthreshed', 'Unthreshed', [0.25, 0.5, 0.75, 0.75]),
    factor('thousandKernelG', '1,000-kernel weight', [30, 28, 27, 26], {
      unit: 'g',
      bound: 'min',
    }),
  ]),
  gcx('soybean', 'soybean', 15, [
    moisture(12),
    factor('inorganic', 'Inorganic matter', [0.5, 1, 2, 3], {
      partOf: 'foreignMatter',
    }),
    factor('organic', 'Organic matter', [0.25, 0.5, 0.75, 0.75], {
      partOf: 'foreignMatter',
    }),
    damage('broken', 'Chipped, broken', [2, 4, 6, 10]),
    damage('insectDamaged', 'Insect damaged', [0.4, 0.8, 1.5, 1.8]),
    damage('rotten', 'Rotten, diseased, discoloured', [1.3, 2.5, 3, 3.2]),
    damage('immature', 'Immature, shrivelled', [1, 2, 3, 5]),
    factor('testDensity', 'Test density', [70], {unit: 'kg/hl', bound: 'min'}),
  ]),
  gcx('sesame', 'sesame', 4, [
    moisture(6),
    factor('foreignMatter', 'Foreign matter', [0.5, 1.5, 2, 2.5]),
    damage('broken', 'Misshapen, broken', [0.5, 4, 6, 10]),
    damage('discoloured', 'Discoloured', [0.5, 2, 3, 5]),
  ]),
  gcx('paddy', 'rice', 10, [
    moisture(14),
    factor('foreignMatter', 'Extraneous matter', [1.1, 1.25, 1.75, 2.5]),
    damage(
      'immature',
      'Pest damaged, immature, shrivelled, damaged',
      [1.5, 1.75, 4.75, 9],
    ),
    damage(
      'heatDamaged',
      'Ungelatinised, chalky, heat damaged',
      [1.5, 2.1, 3.2, 5.6],
    ),
    factor('admixture', 'Admixture, red, discoloured', [2.5, 4.5, 7, 10]),
  ]),
  gcx('parboiled-rice', 'rice', 10, [
    moisture(13.5),
    factor('foreignMatter', 'Extraneous matter', [0.2, 0.5, 0.7, 1]),
    damage('broken', 'Broken', [5, 10, 15, 20]),
    damage(
      'immature',
      'Immature, shrivelled, chipped, damaged',
      [1.5, 2, 3.5, 5],
    ),
    damage('heatDamaged', 'Heat damaged', [1.5, 2.5, 3.5, 5]),
    damage('discoloured', 'Discoloured', [0]),
    factor('admixture', 'Admixture, red, red-streaked, pecks', [4, 6, 8, 14]),
    factor('paddy', 'Paddy', [0.05, 0.1, 0.2, 0.25]),
  ]),
  gcx('milled-rice', 'rice', 10, [
    moisture(13.5),
    factor('foreignMatter', 'Extraneous matter', [0.2, 0.5, 0.7, 1]),
    damage('broken', 'Broken', [5, 10, 15, 25]),
    damage(
      'immature',
      'Immature, shrivelled, chipped, damaged',
      [1.5, 2, 3.5, 5],
    ),
    damage('heatDamaged', 'Ungelatinised, chalky, heat damaged', [3, 5, 7, 10]),
    damage('discoloured', 'Discoloured', [0]),
    factor('admixture', 'Admixture, red, red-streaked', [3, 5, 7, 10]),
    factor('paddy', 'Paddy', [0.05, 0.1, 0.2, 0.25]),
  ]),
  {
    id: 'cocoa-cut-test',
    name: 'Cocoa cut test, customary limits',
    source:
      "The trade's customary limits, as seen in extracts of ISO 2451 and ISO 2292 and in exporters' specifications.",
    commodity: 'cocoa',
    grades: ['Grade I', 'Grade II'],
    factors: [
      damage('mouldy', 'Mouldy', [3, 4]),
      damage('slaty', 'Slaty', [3, 8]),
      damage('otherDefects', 'Insect damaged, germinated or flat', [3, 6]),
      moisture(7.5),
    ],
    aflatoxinLimitPpb: null,
    moistureFlagPct: null,
    sampling: {percent: 30, minBags: 1},
    worksheet: 'cutTest',
  },
  {
    id: 'cashew-outturn',
    name: 'Raw cashew outturn, trade convention',
    source:
      "Trade conventions of the African Cashew Initiative, by the method of TechnoServe's Cashew Quality app.",
    commodity: 'cashew',
    grades: ['Excellent', 'Good'],
    factors: [
      factor('outturn', 'Outturn', [48, 43], {unit: 'lb', bound: 'min'}),
    ],
    aflatoxinLimitPpb: null,
    moistureFlagPct: 10,
    sampling: {percent: 8, minBags: 1},
    worksheet: 'outturn',
  },
];

export const builtInStandards: Record<string, Standard> = Object.fromEntries(
  tables.map(table => [table.id, table]),
);
