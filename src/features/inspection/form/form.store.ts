import {
  editQuantity,
  readDraft,
  type Draft,
  type DraftReading,
  type DraftStep,
  type Job,
  type QualityDraft,
  type QuantityDraft,
} from '../../../../domain';
import {isWorkable, type SavedJob} from '../../../services/jobs/jobs.store';
import {draftOf} from '../../../services/work/work.types';
import type {Workspace} from '../../../services/workspace/workspace.assembly';
import {
  observable,
  stopAll,
  type Stop,
} from '../../../shared/utils/observable.utils';

export interface DraftView {
  draft: Draft;
  job: Job;
  reading: DraftReading;
  /** True once the job is no longer open to the inspector. */
  readOnly: boolean;
}

export type FormStore = NonNullable<ReturnType<typeof openFormStore>>;

function viewOf(
  draft: Draft | undefined,
  saved: SavedJob | undefined,
): DraftView | null {
  return draft && saved
    ? {
        draft,
        job: saved.job,
        reading: readDraft(draft, saved.job),
        readOnly: !isWorkable(saved),
      }
    : null;
}

/**
 * A job's draft and what it reads as. Each field subscribes to its own part, so
 * a keystroke redraws only what it changed. Null if the job has no draft.
 */
export function openFormStore({work, jobs}: Workspace, jobId: string) {
  const draftNow = () => draftOf(work.items.get().get(jobId));
  const read = () => viewOf(draftNow(), jobs.saved.get().get(jobId));
  const first = read();
  if (!first) {
    return null;
  }
  const view = observable(first);
  const flagged = observable(false);
  const target = observable<string | null>(null);
  const edit = (change: (draft: Draft) => Draft) => work.edit(jobId, change);
  const showStep = (step: DraftStep) => edit(draft => ({...draft, step}));
  // The last view stays while the screen of a submitted or deleted draft slides away.
  const refresh = () => view.set(read() ?? view.get());

  return {
    jobId,
    view,
    /** True once Review was asked for: from then on a blank field shows its fault too. */
    flagged,
    /** The field that should take the focus, until it has. */
    target,
    edit,
    showStep,
    editQuantity: (
      change: (quantity: QuantityDraft) => Partial<QuantityDraft>,
    ) =>
      edit(draft => ({
        ...draft,
        quantity: editQuantity(draft.quantity, change(draft.quantity)),
      })),
    editQuality: (change: (quality: QualityDraft) => Partial<QualityDraft>) =>
      edit(draft => ({
        ...draft,
        quality: {...draft.quality, ...change(draft.quality)},
      })),

    /** Flags every fault and goes to the first. False if there is none. */
    showFaults(): boolean {
      const [fault] = view.get().reading.faults;
      if (fault) {
        flagged.set(true);
        showStep(fault.step);
        target.set(fault.field);
      }
      return fault !== undefined;
    },

    follow: (): Stop =>
      stopAll([
        work.items.subscribe(
          () => draftNow() !== view.get().draft && refresh(),
        ),
        jobs.saved.subscribe(refresh),
      ]),
  };
}
