/** An observable value for `useSyncExternalStore`. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener(nextState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
