import { createStore } from '../utils/createStore';
import { DAY_MS } from '../utils/dates';

const STORAGE_KEY = 'drafts';
const MAX_AGE_MS = 14 * DAY_MS;

/** Form entries that survive a restart, by name. Nothing here is sent without a tap. */
export function createDraftStore(storage) {
  const { getState, setState, subscribe } = createStore({});

  function writeDrafts(drafts) {
    setState(drafts);
    // With a full disk the entries remain in memory, and the form still works.
    return storage.setItem(STORAGE_KEY, JSON.stringify(drafts)).catch(() => {});
  }

  return {
    getState,
    subscribe,
    async restoreDrafts() {
      const entries = Object.entries(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
      // A submitted draft never expires: it may be the only record of collected cash.
      const isRetained = ([, { body, savedAt }]) => body || Date.now() - savedAt < MAX_AGE_MS;
      setState(Object.fromEntries(entries.filter(isRetained)));
    },
    /** Merges `fields` into the draft. */
    saveDraft: (name, fields) =>
      writeDrafts({ ...getState(), [name]: { ...getState()[name], ...fields, savedAt: Date.now() } }),
    removeDraft(name) {
      const { [name]: removedDraft, ...otherDrafts } = getState();
      if (removedDraft) writeDrafts(otherDrafts);
    },
    resetDrafts: () => setState({}),
  };
}
