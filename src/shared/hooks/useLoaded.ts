import {useEffect, useState} from 'react';
import {messageOf} from '../utils/problem.utils';

export interface Loaded<Value> {
  /** Undefined while loading, and after a failure. */
  value?: Value;
  problem?: string;
  retry(): void;
}

/** Runs `load`, and again whenever it changes. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    load: unknown;
    attempt: number;
    value?: Value;
    problem?: string;
  }>();
  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setResult({load, attempt, value}),
      error => wanted && setResult({load, attempt, problem: messageOf(error)}),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);
  const current =
    result?.load === load && result.attempt === attempt ? result : undefined;
  return {
    value: current?.value,
    problem: current?.problem,
    retry: () => setAttempt(attempt + 1),
  };
}
