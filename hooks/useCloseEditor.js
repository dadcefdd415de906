import { useNavigation } from "@react-navigation/native";

import { useFeedback } from "../context/FeedbackContext";
import { useDiscardGuard } from "./useDiscardGuard";

/** Guards unsaved changes, and returns `closeEditor(successMessage)` to call after a save. */
export function useCloseEditor(isDirty) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { releaseGuard } = useDiscardGuard(isDirty);

  return function closeEditor(successMessage) {
    showSuccess(successMessage);
    releaseGuard();
    // If the user left during a slow request, going back would close a different screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
