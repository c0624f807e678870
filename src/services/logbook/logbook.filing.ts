import {ignore} from '../../shared/utils/async.utils';
import {stopAll, type Stop} from '../../shared/utils/observable.utils';
import {isWorkable, type JobsStore} from '../jobs/jobs.store';
import type {WorkStore} from '../work/work.store';
import {sealedIn, type SealedItem} from '../work/work.types';
import type {LogbookStore} from './logbook.store';

/**
 * Moves sent records into history. One stays with the work until the phone's
 * copies of both its job and its entry have caught up, so that the job never
 * looks unstarted in between.
 */
export function startFiling({
  work,
  jobs,
  logbook,
}: {
  work: WorkStore;
  jobs: JobsStore;
  logbook: LogbookStore;
}): Stop {
  const filing = new Set<string>();

  function isCaughtUp({record, syncState}: SealedItem): boolean {
    const entry = logbook.loaded.get().get(record.id);
    const saved = jobs.saved.get().get(record.jobId);
    const jobMoved =
      !isWorkable(saved) || saved?.job.nextRevision !== record.revision;
    return (
      syncState === 'sent' &&
      entry !== undefined &&
      (jobMoved || entry.finalState === 'superseded')
    );
  }

  async function file({record}: SealedItem) {
    await logbook.keepRecord(record);
    await work.retire(record.id);
  }

  function fileWhatIsDue() {
    for (const item of sealedIn(work.items.get()).filter(isCaughtUp)) {
      const {id} = item.record;
      if (!filing.has(id)) {
        filing.add(id);
        void file(item)
          .catch(ignore)
          .then(() => filing.delete(id));
      }
    }
  }

  logbook
    .load(sealedIn(work.items.get()).map(({record}) => record.id))
    .then(fileWhatIsDue, ignore);
  return stopAll(
    [work.items, jobs.saved, logbook.loaded].map(source =>
      source.subscribe(fileWhatIsDue),
    ),
  );
}
