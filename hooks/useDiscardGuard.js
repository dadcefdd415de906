import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useFeedback } from "../context/FeedbackContext";

/**
 * Asks for confirmation before the screen closes while `isDirty` is true.
 * After a successful save, call `releaseGuard()` and then navigate.
 * A screen that autosaves passes `saveChanges`, which resolves to true when nothing is left unsaved;
 * the user is then asked only after a failure. `onDiscard` runs when the user confirms.
 */
export function useDiscardGuard(isDirty, { saveChanges, onDiscard } = {}) {
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const isReleasedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: "Discard your changes?",
      message: "What you entered here hasn't been saved.",
      confirmTitle: "Discard",
      cancelTitle: "Keep editing",
      isDestructive: true,
    });
  }

  async function handleRemove({ data }) {
    if (isReleasedRef.current || (await saveChanges?.())) {
      navigation.dispatch(data.action);
      return;
    }
    if (await confirmDiscard()) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  }

  usePreventRemove(isDirty, (event) => handleRemove(event).catch(showError));

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  return { releaseGuard };
}
