import { RetryableError } from '../OdooError';

const MAX_READ_ATTEMPTS = 3;

/** Repeats a read at once after a network failure. A pull has many reads, so a lossy link would never complete one. */
export async function retryRead<Result>(sendRead: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRead();
    } catch (error) {
      const isNetworkFailure = error instanceof RetryableError && error.reason === 'network';
      if (!isNetworkFailure || attemptCount === MAX_READ_ATTEMPTS) throw error;
    }
  }
}
