import { createEmitter } from "../../utils/emitter";

/** Stores the state of open editors. Drafts survive termination and never leave the device. */
export function createDraftStore({ values, enqueueEdit }) {
  const draftsByKey = new Map();
  const { emit, subscribe } = createEmitter();

  const getStorageKey = (key) => `drafts/${key}`;

  function cacheDraft(key, draft) {
    draftsByKey.set(key, draft);
    emit(key);
  }

  async function readDraft(key) {
    if (!draftsByKey.has(key)) {
      const storedDraft = await enqueueEdit(() => values.readOrQuarantineValue(getStorageKey(key)));
      // A write made during the read is newer.
      cacheDraft(key, draftsByKey.has(key) ? draftsByKey.get(key) : storedDraft);
    }
    return draftsByKey.get(key);
  }

  function writeDraft(key, draft) {
    cacheDraft(key, draft);
    return enqueueEdit(() => values.writeValue(getStorageKey(key), draft));
  }

  function removeDraft(key) {
    cacheDraft(key, null);
    return enqueueEdit(() => values.removeValues([getStorageKey(key)]));
  }

  return {
    readDraft,
    writeDraft,
    removeDraft,
    /** Returns undefined before the draft has been read, and null when there is none. */
    getDraft: (key) => draftsByKey.get(key),
    subscribeToDrafts: subscribe,
  };
}
