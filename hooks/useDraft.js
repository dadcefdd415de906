import { useCallback, useEffect, useState, useSyncExternalStore } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { AppError } from "../domain/errors";
import { useDatabase } from "./useDatabase";

function assertDraftRead(database, key) {
  if (database.getDraft(key) === undefined) {
    throw new AppError(`The draft of key ${key} must be read before it is changed`, {
      code: "failed-precondition",
      userMessage: "Your earlier entries couldn't be read, so this change wasn't kept.",
    });
  }
}

/**
 * Returns the device-only value of `key`, shared by every component that uses that key. `saveDraft`
 * and `clearDraft` resolve when durable, show a failure themselves, and never change an unread
 * draft. After a failed read, `unreadableKey` is `key`, and an editor shows `UnreadableDraftScreen`.
 */
export function useDraft(key) {
  const database = useDatabase();
  const { showError } = useFeedback();
  const [failedKey, setFailedKey] = useState(null);
  const draft = useSyncExternalStore(database.subscribeToDrafts, () => database.getDraft(key));

  useEffect(() => {
    database.readDraft(key).catch((error) => {
      showError(error);
      setFailedKey(key);
    });
  }, [database, key, showError]);

  const saveDraft = useCallback(
    async (value) => {
      try {
        assertDraftRead(database, key);
        await database.writeDraft(key, value);
      } catch (error) {
        showError(error);
      }
    },
    [database, key, showError],
  );

  const clearDraft = useCallback(async () => {
    try {
      assertDraftRead(database, key);
      await database.removeDraft(key);
    } catch (error) {
      showError(error);
    }
  }, [database, key, showError]);

  const isUnread = draft === undefined;
  return {
    draft: draft ?? null,
    isLoading: isUnread && failedKey !== key,
    unreadableKey: isUnread && failedKey === key ? key : null,
    saveDraft,
    clearDraft,
  };
}

/** Returns the actions on the draft of `key` after its read has failed. */
export function useUnreadableDraftActions(key) {
  const database = useDatabase();
  return {
    retryRead: () => database.readDraft(key),
    discardDraft: () => database.removeDraft(key),
  };
}
