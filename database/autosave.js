import debounce from "lodash/debounce";
import omitBy from "lodash/omitBy";

import { createEmitter } from "../utils/emitter";
import { createTaskQueue } from "../utils/taskQueue";

const DEBOUNCE_DELAY_MS = 400;
const DEBOUNCE_MAX_WAIT_MS = 2000;

const SAVED_STATUS = { hasUnsavedChanges: false, error: null };
const SAVING_STATUS = { hasUnsavedChanges: true, error: null };

/**
 * Batches keyed changes into calls of `writeChanges(changes)`. A change stays queued until a write
 * that includes it resolves, so the write after a failed one includes it again.
 */
export function createAutosave(writeChanges) {
  const { emit, subscribe } = createEmitter();
  const enqueueWrite = createTaskQueue();
  let unsavedChanges = {};
  let status = SAVED_STATUS;

  function setStatus(nextStatus) {
    status = nextStatus;
    emit();
  }

  function hasUnsavedChanges() {
    return Object.keys(unsavedChanges).length > 0;
  }

  async function writeUnsavedChanges() {
    if (!hasUnsavedChanges()) {
      return true;
    }
    const changes = unsavedChanges;
    try {
      await writeChanges(changes);
    } catch (error) {
      setStatus({ hasUnsavedChanges: true, error });
      return false;
    }
    // A value that changed again during the write stays queued.
    unsavedChanges = omitBy(unsavedChanges, (value, key) => value === changes[key]);
    setStatus(hasUnsavedChanges() ? SAVING_STATUS : SAVED_STATUS);
    return true;
  }

  const scheduleFlush = debounce(flushChanges, DEBOUNCE_DELAY_MS, {
    maxWait: DEBOUNCE_MAX_WAIT_MS,
  });

  /** Writes the queued changes now. Resolves to false, with the error in the status, on failure. */
  function flushChanges() {
    scheduleFlush.cancel();
    return enqueueWrite(writeUnsavedChanges);
  }

  return {
    flushChanges,
    getStatus: () => status,
    getUnsavedChanges: () => unsavedChanges,
    subscribe,

    queueChange(key, value) {
      unsavedChanges = { ...unsavedChanges, [key]: value };
      if (!status.error) {
        setStatus(SAVING_STATUS);
      }
      scheduleFlush();
    },
  };
}
