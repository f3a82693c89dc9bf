export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}
