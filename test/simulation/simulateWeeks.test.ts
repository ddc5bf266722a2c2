import { simulateWeeks } from './simulateWeeks';

const TIMEOUT_MS = 600_000;

test(
  '30 random weeks of seed 1 violate no invariant',
  async () => {
    expect(await simulateWeeks(1, 30)).toBeNull();
  },
  TIMEOUT_MS,
);
