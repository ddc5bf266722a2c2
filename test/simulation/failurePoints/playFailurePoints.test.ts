import { VARIANTS } from '../Week';
import { FAILURES } from './listFailurePoints';
import { playFailurePoints } from './playFailurePoints';

const TIMEOUT_MS = 600_000;

/** `npm run simulate -- --failure-points <variant>` plays every point. */
const STRIDES = { request: 23, database: 83, file: 1 };

test(
  'the full day arrives whichever response is lost',
  async () => {
    expect(await playFailurePoints('task', { fault: 'loseResponse' })).toBeGreaterThan(50);
  },
  TIMEOUT_MS,
);

describe.each(VARIANTS)('variant %s', (variant) => {
  test.each(FAILURES)(
    'the full day arrives after %j at a sample of its points',
    async (failure) => {
      expect(await playFailurePoints(variant, failure, STRIDES[failure.resource ?? 'request'])).toBeGreaterThan(3);
    },
    TIMEOUT_MS,
  );
});
