import {SECOND} from '../../../domain';
import {createLine} from '../../shared/utils/async.utils';
import {observable} from '../../shared/utils/observable.utils';
import {notSaved} from '../../shared/utils/problem.utils';
import type {KeyValueStore} from './storage.service';

export type SaveState = 'saved' | 'saving' | 'failed';

type Change = [key: string, stored: string | null];

const RETRY_AFTER = 3 * SECOND;

/** The only writer of a store, since the store itself keeps no order between calls. */
export function createWriter(store: KeyValueStore) {
  const inLine = createLine();
  const state = observable<SaveState>('saved');
  const unsaved = new Map<string, string | null>();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function write(changes: Change[]) {
    const kept = changes.flatMap(([key, stored]) =>
      stored === null ? [] : [[key, stored] as const],
    );
    const removed = changes.flatMap(([key, stored]) =>
      stored === null ? [key] : [],
    );
    if (kept.length > 0) {
      await store.setMany(Object.fromEntries(kept));
    }
    if (removed.length > 0) {
      await store.removeMany(removed);
    }
  }

  const flush = (): Promise<void> =>
    inLine(async () => {
      clearTimeout(retry);
      const changes = [...unsaved];
      try {
        await write(changes);
      } catch {
        state.set('failed');
        retry = setTimeout(flush, RETRY_AFTER);
        return;
      }
      for (const [key, stored] of changes) {
        if (unsaved.get(key) === stored) {
          unsaved.delete(key);
        }
      }
      state.set(unsaved.size === 0 ? 'saved' : 'saving');
    });

  return {
    state,
    flush,

    /** Writes at once, and keeps trying until it is stored. Null removes. */
    save(key: string, stored: string | null): void {
      unsaved.set(key, stored);
      if (state.get() === 'saved') {
        state.set('saving');
      }
      void flush();
    },

    /** Writes once. `onStored` runs before any later write; on failure nothing has changed. */
    commit: (key: string, stored: string | null, onStored: () => void) =>
      inLine(async () => {
        await write([[key, stored]]).catch(notSaved);
        unsaved.delete(key);
        if (unsaved.size === 0) {
          state.set('saved');
        }
        onStored();
      }),
  };
}
