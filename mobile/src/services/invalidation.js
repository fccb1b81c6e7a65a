const DEBOUNCE_MS = 120;
const MAX_DELAY_MS = 600;

/** Returns `invalidateResources(resources)`, which turns a burst of changes into one refetch of each resource. */
export function createInvalidator(queryClient) {
  const staleResources = new Set();
  let debounceTimer;
  let maxDelayTimer;

  async function refetchResource(resource) {
    const queryKey = [resource];
    // A request in flight may predate the change. It is awaited, not cancelled, so that a slow connection
    // still shows results while changes keep arriving.
    const fetchingQueries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
    await Promise.allSettled(fetchingQueries.map((query) => query.promise));
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  function flushResources() {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
    staleResources.forEach(refetchResource);
    staleResources.clear();
  }

  return function invalidateResources(resources) {
    resources.forEach((resource) => staleResources.add(resource));
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushResources, DEBOUNCE_MS);
    maxDelayTimer ??= setTimeout(flushResources, MAX_DELAY_MS);
  };
}
