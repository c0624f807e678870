import {observable, type Observable} from '../../shared/utils/observable.utils';
import {
  sealedIn,
  type SealedItem,
  type WorkItem,
  type WorkItems,
} from './work.types';

/** The work without its drafts' contents, so that typing redraws nothing but the form. */
export interface WorkOutline {
  states: ReadonlyMap<string, WorkItem['syncState']>;
  sealed: SealedItem[];
}

export function outlineOf(
  items: Observable<WorkItems>,
): Observable<WorkOutline> {
  const draw = (): WorkOutline => ({
    states: new Map(
      [...items.get()].map(([jobId, item]) => [jobId, item.syncState]),
    ),
    sealed: sealedIn(items.get()),
  });
  const outline = observable(draw());
  items.subscribe(() => {
    const [was, is] = [outline.get(), draw()];
    const isSame =
      was.states.size === is.states.size &&
      [...is.states].every(
        ([jobId, state]) => was.states.get(jobId) === state,
      ) &&
      is.sealed.every((item, index) => item === was.sealed[index]);
    if (!isSame) {
      outline.set(is);
    }
  });
  return outline;
}
