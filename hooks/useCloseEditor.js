import { useNavigation } from "@react-navigation/native";

import { useFeedback } from "../context/FeedbackContext";
import { useDiscardGuard } from "./useDiscardGuard";

/**
 * Guards unsaved changes, and returns `closeEditor(successMessage, navigate)` to call after a save.
 * `successMessage` is optional, and `navigate` defaults to `goBack`. `guardOptions` are those of
 * `useDiscardGuard`.
 */
export function useCloseEditor(isDirty, guardOptions) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { releaseGuard } = useDiscardGuard(isDirty, guardOptions);

  return function closeEditor(successMessage, navigate = navigation.goBack) {
    if (successMessage) {
      showSuccess(successMessage);
    }
    releaseGuard();
    // If the user left during a slow request, going back would close a different screen.
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
