export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addForegroundListener(listener: () => void): () => void;
}
