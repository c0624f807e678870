import type {Stop} from '../../shared/utils/observable.utils';

/** Keeps the screen on until the returned function is called. */
export type KeepAwake = () => Stop;
