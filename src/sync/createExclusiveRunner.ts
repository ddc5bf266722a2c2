import { Mutex } from 'es-toolkit';

export type RunExclusively = <Result>(action: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the actions passed to it one at a time, in order. */
export function createExclusiveRunner(): RunExclusively {
  const mutex = new Mutex();
  return async (action) => {
    await mutex.acquire();
    try {
      return await action();
    } finally {
      mutex.release();
    }
  };
}
