import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useFeedback } from "../context/FeedbackContext";

/**
 * Asks for confirmation before the screen closes while `isDirty` is true.
 * After a successful save, call `releaseGuard()` and then navigate.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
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

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  return { releaseGuard };
}
