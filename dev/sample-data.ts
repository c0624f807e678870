// Made-up people and firms. Each warehouse stands at its town's centre.
import {DAY, HOUR, lagosDay, type Commodity} from '../domain';
import {platform} from './platform-client';

const inDays = (days: number) => lagosDay(new Date(Date.now() + days * DAY));

/** Ten in the morning on another day, and a few hours from now for today. */
const dueIn = (days: number) =>
  days === 0
    ? new Date((Math.floor(Date.now() / HOUR) + 2) * HOUR).toISOString()
    : `${inDays(days)}T09:00:00.000Z`;

export const amina = {
  id: 'amina',
  name: 'Amina Bello',
  phone: '+234 803 555 0142',
  email: 'amina@lotseal.test',
  licenceNo: 'CA/KN/0417',
  licenceExpiry: inDays(300),
  regions: ['Kano', 'Katsina', 'Kaduna', 'Kebbi', 'Ondo', 'Ọ̀yọ́'],
};

export const tunde = {
  ...amina,
  id: 'tunde',
  name: 'Túndé Adéọlá',
  phone: '+234 805 555 0178',
  email: 'tunde@lotseal.test',
  licenceNo: 'CA/OY/0233',
  licenceExpiry: inDays(12),
  regions: ['Ọ̀yọ́', 'Ondo'],
};

const warehouses = {
  DAW: ['Dawanau Grain Store 4', 'Kano', 12.09, 8.43],
  FUN: ['Funtua Aggregation Centre', 'Katsina', 11.5235, 7.3117],
  SAM: ['Saminaka Farmers’ Depot', 'Kaduna', 10.4123, 8.6875],
  BKB: ['Birnin Kebbi Rice Store', 'Kebbi', 12.4539, 4.1975],
  AKR: ['Àkúrẹ́ Cocoa Warehouse', 'Ondo', 7.2526, 5.1931],
  OGB: ['Ògbómọ̀ṣọ́ Produce Yard', 'Ọ̀yọ́', 8.1337, 4.2401],
} as const;

type Lot = [
  Commodity,
  standard: string,
  grade: string,
  producer: string,
  keyof typeof warehouses,
  bags: number,
  bagKg: number,
  dueInDays: number,
];

const maize: Lot = [
  'maize',
  'gcx-maize-2019',
  'Grade 1',
  'Ɗanbatta Farmers’ Cooperative',
  'DAW',
  200,
  50,
  0,
];

const lots: Lot[] = [
  maize,
  [
    'sorghum',
    'gcx-sorghum-2019',
    'Grade 2',
    'Hauwa Garba & Sons',
    'DAW',
    120,
    100,
    -1,
  ],
  [
    'sesame',
    'gcx-sesame-2019',
    'Grade 1',
    'Ƙaraye Sesame Growers',
    'DAW',
    400,
    50,
    0,
  ],
  [
    'soybean',
    'gcx-soybean-2019',
    'Grade 2',
    'Bakori Women’s Cooperative',
    'FUN',
    300,
    50,
    1,
  ],
  [
    'other',
    'Buyer’s specification for dried split ginger',
    'Export',
    'Kachia Ginger Union',
    'SAM',
    150,
    40,
    2,
  ],
  [
    'rice',
    'gcx-paddy-2019',
    'Grade 2',
    'Argungu Rice Farmers',
    'BKB',
    250,
    100,
    3,
  ],
  [
    'cocoa',
    'cocoa-cut-test',
    'Grade I',
    'Ìdànrè Cocoa Growers',
    'AKR',
    160,
    62.5,
    5,
  ],
  ['cashew', 'cashew-outturn', 'Excellent', 'Adébáyọ̀ Farms', 'OGB', 357, 80, 6],
];

export function sampleJob(serial: number, lot: Lot = maize) {
  const [
    commodity,
    standard,
    requestedGrade,
    producerName,
    warehouseId,
    declaredBags,
    bagKg,
    dueInDays,
  ] = lot;
  const [warehouseName, region, warehouseLat, warehouseLng] =
    warehouses[warehouseId];
  return {
    id: `job-${serial}`,
    inspectorId: amina.id,
    lotRef: `${warehouseId}/${commodity.slice(0, 3).toUpperCase()}/${String(serial).padStart(4, '0')}`,
    dueAt: dueIn(dueInDays),
    declaredKg: declaredBags * bagKg,
    contactPhone: '+234 802 555 0119',
    ...{commodity, standard, requestedGrade, producerName, declaredBags},
    ...{warehouseId, warehouseName, region, warehouseLat, warehouseLng},
  };
}

export const sampleJobs = () =>
  lots.map((lot, index) => sampleJob(412 + index, lot));

/** The warehouse's entry for a job's lot, agreeing with what was declared. */
export function entryFor(job: {
  id: string;
  warehouseId: string;
  lotRef: string;
  commodity: string;
  declaredKg: number;
  declaredBags: number;
}) {
  return {
    id: `entry-${job.id}`,
    warehouseId: job.warehouseId,
    lotRef: job.lotRef,
    commodity: job.commodity === 'other' ? 'ginger' : job.commodity,
    netKg: job.declaredKg,
    bags: job.declaredBags,
    receivedAt: new Date(Date.now() - 2 * DAY).toISOString(),
  };
}

export async function loadSampleData(): Promise<void> {
  await platform.putInspector(amina);
  await platform.putInspector(tunde);
  for (const job of sampleJobs()) {
    await platform.putJob(job);
    // The sesame shows a lot that the warehouse has not logged yet.
    if (job.commodity !== 'sesame') {
      await platform.putEntry(entryFor(job));
    }
  }
}
