import {useSyncExternalStore} from 'react';

export type Stop = () => void;

export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): Stop;
}

export interface Settable<Value> extends Observable<Value> {
  set(value: Value): void;
}

export function observable<Value>(initial: Value): Settable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        [...listeners].forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach(stop => stop());
}

export function useObserved<Value>(source: Observable<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}

/** Redraws only when the part changes. `pick` must not build a new object. */
export function usePart<Value, Part>(
  source: Observable<Value>,
  pick: (value: Value) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => pick(source.get()));
}
