// Random histories of the real draft store and outbox, with the promises that must hold through all of them.
import {DAY, MINUTE} from '../../../domain';
import {decode} from '../../../src/services/storage/storage.format';
import {ignore} from '../../../src/shared/utils/async.utils';
import {aStart, filledIn, sha256} from '../../support/samples';
import {Handset, pass} from '../support/handset';
import {fc} from '../support/seeded';

jest.useFakeTimers();

const JOBS = 3;

class History {
  /** By job: the last edit, and the photos, of which the phone said "saved". */
  saved = new Map();
  /** The ids of the records of which the phone said "queued", in order. */
  queued = [];
  edits = 0;
  photosLate = 0;

  constructor(phone) {
    this.phone = phone;
    phone.backend.inspector = {...phone.inspector, licenceExpiry: '2999-01-01'};
    phone.backend.notify();
    phone.backend.onRecord = ({photos}) => {
      this.photosLate += photos.filter(
        photo =>
          sha256(phone.backend.photos.get(photo.id) ?? '') !== photo.sha256,
      ).length;
    };
  }

  async work(job) {
    const {work, jobs, logbook} = this.phone.workspace;
    const lastId = jobs.saved.get().get(job.id)?.job.inspectionIds.at(-1);
    await work.start(
      job.id,
      aStart(job),
      lastId ? await logbook.record(lastId) : null,
    );
    work.edit(job.id, draft => filledIn(draft, {notes: String(++this.edits)}));
  }

  photo(job, size) {
    return this.phone.workspace.photos.add(job.id, `shot ${size}`, {
      lat: 12,
      lng: 8,
    });
  }

  async submit(job) {
    if (this.phone.item(job)?.draft) {
      const id = await this.phone.workspace.submit(job.id);
      this.queued = [...new Set([...this.queued, id])];
    }
  }

  async doom(_, size) {
    this.phone.life.writesLeft = size % 4;
  }

  async disk(_, size) {
    this.phone.disk.full = size % 3 === 0;
  }

  async clock(_, size) {
    this.phone.skewMs = (size - 500) * DAY;
  }

  async network(_, size) {
    let calls = size;
    this.phone.backend.network = () =>
      ['ok', 'reply lost', 'ok', 'ok', 'down'][calls++ % (1 + (size % 5))];
    this.phone.backend.online = size % 4 > 0;
    this.phone.connected.set(size % 8 > 0);
  }

  async wait(_, size) {
    jest.advanceTimersByTime(size * 40);
  }

  noteWhatIsSaved() {
    const {life, workspace} = this.phone;
    if (!life.dead && workspace.saveState.get() === 'saved') {
      for (const [jobId, {draft}] of workspace.work.items.get()) {
        this.saved.set(jobId, draft ?? this.saved.get(jobId));
      }
    }
  }

  expectNothingLost() {
    const {disk, inspector, backend} = this.phone;
    for (const draft of [...this.saved.values()].filter(Boolean)) {
      const item = decode(
        disk.current.get(`${inspector.id}/work/${draft.jobId}`),
      );
      const kept = [
        item?.draft,
        item?.record,
        backend.records.get(draft.id),
      ].find(each => each?.id === draft.id);
      expect(Number(kept.notes)).toBeGreaterThanOrEqual(Number(draft.notes));
      expect(kept.photos.slice(0, draft.photos.length)).toEqual(draft.photos);
      expect(
        draft.photos.filter(
          ({id}) =>
            !disk.files.has(`photos/${inspector.id}/${id}.jpg`) &&
            !backend.photos.has(id),
        ),
      ).toEqual([]);
    }
  }

  async play(steps) {
    for (const [action, jobIndex, size, ticks] of steps) {
      this[action](this.phone.jobs[jobIndex], size).catch(ignore);
      // A few ticks only, so that the next step lands in the middle of this one.
      for (let tick = 0; tick < ticks; tick++) {
        await null;
      }
      this.noteWhatIsSaved();
      if (this.phone.life.dead) {
        this.expectNothingLost();
        await this.phone.launch();
      }
    }
  }

  async recover() {
    const {phone} = this;
    phone.life.dead = true;
    this.expectNothingLost();
    phone.disk.full = false;
    phone.backend.network = () => 'ok';
    await phone.launch();
    await phone.setOnline(true);
    await pass(MINUTE);
  }
}

const actions = [
  'work',
  'work',
  'work',
  'photo',
  'photo',
  'submit',
  'submit',
  'submit',
  'doom',
  'disk',
  'clock',
  'network',
  'network',
  'wait',
];
const step = fc.tuple(
  fc.constantFrom(...actions),
  fc.nat(JOBS - 1),
  fc.nat(999),
  fc.constantFrom(3, 15, 40, 300, 300),
);

test('over 1,000 random histories nothing saved is lost or stored twice, order holds, and photos go first', async () => {
  let delivered = 0;
  const holds = fc.asyncProperty(
    fc.array(step, {minLength: 20, maxLength: 50}),
    async steps => {
      jest.clearAllTimers();
      const history = new History(await Handset.withJobs(JOBS));
      await history.play(steps);
      await history.recover();

      const {backend, workspace} = history.phone;
      const records = [...backend.records.values()];
      history.expectNothingLost();
      expect(
        records.map(({id}) => id).filter(id => history.queued.includes(id)),
      ).toEqual(history.queued);
      expect(
        new Set(records.map(({jobId, revision}) => `${jobId} ${revision}`))
          .size,
      ).toBe(records.length);
      expect([history.photosLate, workspace.work.outline.get().sealed]).toEqual(
        [0, []],
      );
      delivered += records.length;
    },
  );
  await fc.assert(holds, {numRuns: 1000, unbiased: true});
  expect(delivered).toBeGreaterThan(1000);
}, 300_000);
