export interface Clock {
  /** Returns milliseconds since the Unix epoch. The user can set this clock forwards or backwards. */
  getTime(): number;
  /**
   * Returns monotonic milliseconds since an arbitrary origin, comparable only within one process. Setting the clock
   * does not affect it. It can pause while the phone sleeps, so a difference is a lower bound of the elapsed time.
   */
  getUptime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
