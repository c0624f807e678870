import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, readFileSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  auditRecord,
  draftFrom,
  hashRecord,
  readDraft,
  recordSchema,
  withoutPhoto,
} from '../../../domain';
import {aDraft, aJob, aRecord, sha256} from '../../support/samples';

const job = aJob();
const photo = {
  id: randomUUID(),
  sha256: sha256('photo'),
  takenAt: '2027-01-07T10:00:00.000Z',
  lat: 12,
  lng: 8,
};
const worked = {
  quantity: {
    stacks: [{bagsPerLayer: '20', layers: '9', looseBags: '20'}],
    weighing: {
      mode: 'bags',
      tareKg: '1',
      gross: {figures: [51.2, 50.8], typing: ''},
    },
    netKg: '10,040',
  },
  quality: {
    moistureReadings: {figures: [12.1, 12.6], typing: ''},
    defects: {
      sampleG: '200',
      grams: {
        foreignMatter: '1',
        broken: '4',
        insectDamaged: '1',
        rotten: '0',
        immature: '2',
      },
    },
    conditions: [{kind: 'mould', photoId: photo.id}],
  },
  photos: [photo],
};

async function audit(record, context) {
  return auditRecord(record, {
    job,
    licenceExpiry: '2999-01-01',
    receivedAt: new Date(),
    recomputedHash: record.recordHash,
    heldPhotos: new Map([[photo.id, photo.sha256]]),
    photoUsedElsewhere: false,
    ...context,
  });
}

/** A copy of the value for each number in it, with that number one higher. */
function eachFigureChanged(value) {
  if (typeof value === 'number') {
    return [value + 1];
  }
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, inner]) =>
      eachFigureChanged(inner).map(changed =>
        Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: changed}),
      ),
  );
}

test('what the form seals, the server accepts', async () => {
  const record = await aRecord(job, worked);
  expect(recordSchema.parse(record)).toEqual(record);
  expect(await audit(record)).toMatchObject({problems: [], flags: []});
});

test('changing any figure, in a worksheet or elsewhere, changes the hash', async () => {
  const record = await aRecord(job, worked);
  const altered = eachFigureChanged(record);
  const hashes = await Promise.all(
    [record, ...altered].map(each => hashRecord(each, sha256)),
  );
  expect(altered.length).toBeGreaterThan(50);
  expect(new Set(hashes).size).toBe(altered.length + 1);
});

test('a revision starts from exactly what was sealed, sampling seed included', async () => {
  const record = await aRecord(job, worked);
  expect(record).toMatchObject(
    readDraft(draftFrom(randomUUID(), record), job).findings,
  );
});

test('half an emoji in a note is dropped, and a note past the limit is refused', async () => {
  expect((await aRecord(job, {notes: ' dry 🌽\ud83c'})).notes).toBe('dry 🌽');
  expect(
    readDraft(aDraft(job, {notes: 'x'.repeat(5001)}), job).faults,
  ).toMatchObject([{step: 'notes'}]);
});

test('deleting a photo clears a finding’s pointer to it', () => {
  expect(withoutPhoto(aDraft(job, worked), photo.id)).toMatchObject({
    photos: [],
    quality: {conditions: [{kind: 'mould', photoId: null}]},
  });
});

test.each([
  [{bagsCounted: 201}, 'figures do not agree with their worksheets'],
  [{aflatoxinPpb: 40}, 'figures do not agree with their worksheets'],
  [
    {netKg: 10300},
    'total net weight is not valid: Must be within 1% of 10,000 kg (bags × average weight).',
  ],
  [{aflatoxinPpb: null}, 'aflatoxin is not valid: Required.'],
  [{gpsAccuracyM: 101}, 'GPS fix is worse than 100 m'],
  [{startLat: 13}, 'started far from the warehouse with no reason'],
  [
    {previousHash: sha256('another')},
    'record does not follow the last revision',
  ],
  [{photoIds: []}, 'photo list does not match the photos'],
])(
  'the server finds fault with a record that has %j',
  async (changes, problem) => {
    expect(
      (await audit({...(await aRecord(job, worked)), ...changes})).problems,
    ).toEqual([problem]);
  },
);

describe('verify-record', () => {
  const vector = readFileSync('docs/example-record.json', 'utf8');
  const verify = text => {
    const file = join(mkdtempSync(join(tmpdir(), 'lotseal-')), 'record.json');
    writeFileSync(file, text);
    const {status, stdout, stderr} = spawnSync(
      'npm',
      ['run', '-s', 'verify-record', '--', file],
      {encoding: 'utf8'},
    );
    return `${status} ${stdout}${stderr}`;
  };

  test('passes the documented test vector, also as Windows saves it', () => {
    const {recordHash} = recordSchema.parse(JSON.parse(vector));
    expect(vector).toMatch(/ƙ.*ẹ́/);
    expect(readFileSync('docs/record-format.md', 'utf8')).toContain(recordHash);
    expect(verify(`\ufeff${vector.replace(/\n/g, '\r\n')}`)).toBe(
      `0 Intact. ${recordHash}\n`,
    );
  });

  test.each([
    ['an altered record', vector.replace('ƙ', 'k'), /^1 Altered/],
    ['a trace', `{"inspections": [${vector}]}`, /^1 .* has no recordHash/],
    ['half a file', vector.slice(0, 99), /^1 The file is not JSON/],
  ])('fails %s', (_, text, answer) => {
    expect(verify(text)).toMatch(answer);
  });
});
