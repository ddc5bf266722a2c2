const WORKER_COUNT = 4;

/**
 * Calls `processItem` for up to four `items` at a time, and starts no further one after a failure.
 * It rejects only once every started call has ended, so that no work outlives its sync.
 */
export async function runConcurrently<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      if (errors.length === 0) await processItem(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}
