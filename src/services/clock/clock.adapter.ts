import type {Clock} from './clock.service';

// React Native has it, and its types leave it out.
declare const performance: {now(): number};

export const systemClock: Clock = {
  now: () => Date.now(),
  steady: () => performance.now(),
};
