import {useCallback, useRef, useState} from 'react';
import {messageOf} from '../utils/problem.utils';

export interface Attempt {
  busy: boolean;
  problem: string | null;
  /** Ignores a second call while the first runs, and keeps the reason for a failure. */
  run(action: () => Promise<unknown>): Promise<void>;
}

export function useAttempt(): Attempt {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const run = useCallback(async (action: () => Promise<unknown>) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblem(null);
    await action().catch(error => setProblem(messageOf(error)));
    running.current = false;
    setBusy(false);
  }, []);
  return {busy, problem, run};
}
