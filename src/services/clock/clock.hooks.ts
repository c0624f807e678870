import {useEffect, useReducer} from 'react';
import {SECOND} from '../../../domain';
import {useServices} from '../services.context';

/** Whole seconds left until a moment on the steady clock. */
export function useCountdown(until: number | undefined): number {
  const {clock} = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const leftMs = Math.max(0, (until ?? 0) - clock.steady());
  useEffect(() => {
    const timer =
      leftMs > 0 ? setTimeout(tick, leftMs % SECOND || SECOND) : undefined;
    return () => clearTimeout(timer);
  });
  return Math.ceil(leftMs / SECOND);
}
