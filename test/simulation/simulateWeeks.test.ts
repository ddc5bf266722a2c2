import { simulateWeeks } from './simulateWeeks';

const TIMEOUT_MS = 600_000;

test(
  '40 random weeks of seed 1 violate no invariant',
  async () => {
    expect(await simulateWeeks(1, 40)).toBeNull();
  },
  TIMEOUT_MS,
);
