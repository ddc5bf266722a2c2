export interface Clock {
  /** Returns milliseconds since the Unix epoch. The user can set this clock forwards or backwards. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
