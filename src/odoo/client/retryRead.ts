import { RejectedError, RetryableError } from '../OdooError';
import { MAX_RESPONSE_BYTES } from './fetchWithLimits';

const MAX_READ_ATTEMPTS = 3;

/**
 * Repeats a read at once after a network failure. A pull has many reads, so a lossy link would never complete one.
 * An oversized response would come again, so it becomes a rejection.
 */
export async function retryRead<Result>(sendRead: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRead();
    } catch (error) {
      const reason = error instanceof RetryableError ? error.reason : null;
      if (reason === 'responseTooLarge') throw new RejectedError({ reason: 'tooLarge', byteCount: MAX_RESPONSE_BYTES });
      if (reason !== 'network' || attemptCount === MAX_READ_ATTEMPTS) throw error;
    }
  }
}
