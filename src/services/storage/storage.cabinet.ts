import {
  observable,
  type Observable,
  type Settable,
} from '../../shared/utils/observable.utils';
import {decode, encode} from './storage.format';
import type {KeyValueStore} from './storage.service';
import {createWriter, type SaveState} from './storage.writer';

/** Values of one kind, each under its own storage key. Null removes. */
export interface Shelf<Value> extends Observable<ReadonlyMap<string, Value>> {
  /** The ids whose stored value could not be read. */
  unreadable: Observable<string[]>;
  /** Shows at once, and is stored as soon as it can be. */
  put(...changes: [id: string, value: Value | null][]): void;
  /** Shows only once it is stored, and rejects if it is not. */
  commit(id: string, value: Value | null): Promise<void>;
}

export interface Slot<Value> extends Settable<Value> {
  commit(value: Value): Promise<void>;
}

/** A store held whole in memory, so that screens read it without waiting. */
export interface Cabinet {
  saveState: Observable<SaveState>;
  /** Resolves once all changes so far were stored, or failed to be. */
  flush(): Promise<void>;
  shelf<Value>(prefix: string): Shelf<Value>;
  slot<Value>(key: string, fallback: Value): Slot<Value>;
}

export async function openCabinet(store: KeyValueStore): Promise<Cabinet> {
  const stored = await store.getMany(await store.getAllKeys());
  const writer = createWriter(store);
  const encoded = (value: unknown) => (value === null ? null : encode(value));

  function save(key: string, value: unknown) {
    stored[key] = encoded(value);
    writer.save(key, stored[key]);
  }

  function commit(key: string, value: unknown, show: () => void) {
    const text = encoded(value);
    return writer.commit(key, text, () => {
      stored[key] = text;
      show();
    });
  }

  function shelf<Value>(prefix: string): Shelf<Value> {
    const found = Object.keys(stored)
      .filter(key => key.startsWith(prefix) && stored[key] !== null)
      .map(key => ({
        id: key.slice(prefix.length),
        value: decode<Value>(stored[key]),
      }));
    const items = observable(
      new Map(found.flatMap(({id, value}) => (value ? [[id, value]] : []))),
    );
    const unreadable = observable(
      found.filter(({value}) => !value).map(({id}) => id),
    );

    function show(changes: [string, Value | null][]) {
      const next = new Map(items.get());
      for (const [id, value] of changes) {
        if (value) {
          next.set(id, value);
        } else {
          next.delete(id);
        }
        if (unreadable.get().includes(id)) {
          unreadable.set(unreadable.get().filter(each => each !== id));
        }
      }
      items.set(next);
    }

    return {
      get: items.get,
      subscribe: items.subscribe,
      unreadable,
      put(...changes) {
        if (changes.length > 0) {
          changes.forEach(([id, value]) => save(prefix + id, value));
          show(changes);
        }
      },
      commit: (id, value) =>
        commit(prefix + id, value, () => show([[id, value]])),
    };
  }

  function slot<Value>(key: string, fallback: Value): Slot<Value> {
    const current = observable(decode<Value>(stored[key]) ?? fallback);
    return {
      ...current,
      set(value) {
        save(key, value);
        current.set(value);
      },
      commit: value => commit(key, value, () => current.set(value)),
    };
  }

  return {saveState: writer.state, flush: writer.flush, shelf, slot};
}
