export interface Clock {
  /** The phone's date, in milliseconds since 1970. It may be wrong, and may jump. */
  now(): number;
  /** Milliseconds on a timer that changing the date does not move. */
  steady(): number;
}
