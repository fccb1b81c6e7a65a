import DataLoader from 'dataloader';

/**
 * Returns `load(key)`. Calls made in the same event loop iteration share one `loadBatch(keys)`, which resolves to
 * their results in order. Nothing is cached.
 */
export function createBatchLoader(loadBatch) {
  const loader = new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
