import { useCallback, useEffect, useState, useSyncExternalStore } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useDatabase } from "./useDatabase";

/**
 * Returns the device-only value of `key`, shared by every component that uses that key. `saveDraft`
 * and `clearDraft` resolve when durable, and show a failure themselves. A null `key` stores nothing.
 */
export function useDraft(key) {
  const database = useDatabase();
  const { showError } = useFeedback();
  const [unreadableKey, setUnreadableKey] = useState(null);
  const draft = useSyncExternalStore(database.subscribeToDrafts, () =>
    key ? database.getDraft(key) : null,
  );

  useEffect(() => {
    if (key) {
      database.readDraft(key).catch((error) => {
        showError(error);
        setUnreadableKey(key);
      });
    }
  }, [database, key, showError]);

  const saveDraft = useCallback(
    async (value) => {
      if (key) {
        await database.writeDraft(key, value).catch(showError);
      }
    },
    [database, key, showError],
  );

  const clearDraft = useCallback(async () => {
    if (key) {
      await database.removeDraft(key).catch(showError);
    }
  }, [database, key, showError]);

  const isLoading = draft === undefined && unreadableKey !== key;
  return { draft: draft ?? null, isLoading, saveDraft, clearDraft };
}
