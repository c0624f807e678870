import {MINUTE, SECOND, type InspectionRecord} from '../../../domain';
import {observable, type Stop} from '../../shared/utils/observable.utils';
import {messageOf} from '../../shared/utils/problem.utils';
import type {Clock} from '../clock/clock.service';
import {isWorkable} from '../jobs/jobs.store';
import {sealedIn} from '../work/work.types';
import {
  deliverRecord,
  uploadPhoto,
  type DeliveryParts,
  type PhotoProgress,
} from './outbox.delivery';

export type SenderActivity =
  | {doing: 'nothing'}
  | {doing: 'sending'; inspectionId: string; progress: PhotoProgress | null}
  /** `until` is on the steady clock, so that no change of date stalls the queue. */
  | {doing: 'waiting'; until: number; reason: string};

type Task = () => Promise<unknown>;

const FIRST_WAITS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const LATER_WAIT = 10 * MINUTE;
const idle: SenderActivity = {doing: 'nothing'};

/** Sends one thing at a time: queued records in order, then what drafts can send ahead. */
export function createSender(parts: DeliveryParts, clock: Clock) {
  const {work, jobs} = parts;
  const activity = observable(idle);
  const errandsDone = new Set<string>();
  let started = false;
  let running = false;
  let failures = 0;
  let hurried = false;
  let wait: ReturnType<typeof setTimeout> | undefined;

  async function send(record: InspectionRecord) {
    const report = (progress: PhotoProgress | null) =>
      activity.set({doing: 'sending', inspectionId: record.id, progress});
    report(null);
    const failure = await deliverRecord(parts, record, report);
    work.markOutcome(record.id, {
      syncState: failure ? 'failed' : 'sent',
      failure,
    });
  }

  /** A draft's start and its photos. Its record does not depend on either arriving. */
  function errands(): [key: string, task: Task][] {
    return [...work.items.get()].flatMap(([jobId, item]) => {
      const saved = jobs.saved.get().get(jobId);
      if (item.syncState !== 'draft' || !saved || !isWorkable(saved)) {
        return [];
      }
      const {job} = saved;
      const start: [string, Task] = [
        `${jobId} ${job.updatedAt}`,
        async () => (await parts.database()).sendStart(job),
      ];
      const uploads = item.draft.photos
        .filter(photo => !item.uploaded.includes(photo.id))
        .map((photo): [string, Task] => [
          photo.id,
          () => uploadPhoto(parts, jobId, photo),
        ]);
      return job.state === 'in_progress' ? uploads : [start, ...uploads];
    });
  }

  function nextTask(): Task | undefined {
    const queued = sealedIn(work.items.get()).find(
      item => item.syncState === 'queued',
    );
    if (queued) {
      return () => send(queued.record);
    }
    const errand = errands().find(([key]) => !errandsDone.has(key));
    return errand && (() => errand[1]().then(() => errandsDone.add(errand[0])));
  }

  function backOff(error: unknown) {
    const ms = hurried ? 0 : (FIRST_WAITS[failures++] ?? LATER_WAIT);
    wait = setTimeout(resume, ms);
    activity.set({
      doing: 'waiting',
      until: clock.steady() + ms,
      reason: messageOf(error),
    });
  }

  async function run() {
    if (running || wait !== undefined) {
      return;
    }
    running = true;
    try {
      for (let task = nextTask(); task && started; task = nextTask()) {
        hurried = false;
        await task();
        failures = 0;
      }
      activity.set(idle);
    } catch (error) {
      backOff(error);
    }
    running = false;
  }

  function resume() {
    clearTimeout(wait);
    wait = undefined;
    void run();
  }

  return {
    activity,

    /** Skips the wait, also the one after an attempt that is hanging now. */
    sendNow(): void {
      failures = 0;
      hurried = true;
      resume();
    },

    start(): Stop {
      started = true;
      const unsubscribe = work.items.subscribe(run);
      resume();
      return () => {
        started = false;
        clearTimeout(wait);
        unsubscribe();
      };
    },
  };
}
