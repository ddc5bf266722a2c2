import type { AppLifecycle } from '../../src/platform/AppLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  enterBackground(): void;
  /** Notifies the foreground listeners. */
  enterForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<() => void>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterBackground() {
      isInForeground = false;
    },
    enterForeground() {
      isInForeground = true;
      listeners.forEach((listener) => listener());
    },
  };
}
