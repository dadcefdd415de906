import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { getUserMessage } from "../../domain/errors";
import { countRequiredAnswers } from "../../domain/forms/progress";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import ProgressBar from "../ui/ProgressBar";

function getSaveLabel({ hasUnsavedChanges, error }) {
  if (error) {
    return "Not\u00A0saved";
  }
  return hasUnsavedChanges ? "Saving…" : "Saved";
}

/**
 * Progress and save status beside the form's `action` button. As the only subscriber to the save
 * status, it also blocks navigation until unsaved answers are written or discarded.
 */
export default function FormToolbar({ store, autosave, isReadOnly, action }) {
  const states = useSyncExternalStore(store.subscribe, store.getStates);
  const saveStatus = useSyncExternalStore(autosave.subscribe, autosave.getStatus);
  useDiscardGuard(saveStatus.hasUnsavedChanges, { saveChanges: autosave.flushChanges });
  const { answeredCount, requiredCount } = countRequiredAnswers(states);
  const progressLabel =
    requiredCount > 0 ? `${answeredCount} of ${requiredCount} required` : "Nothing required";

  return (
    <>
      <View style={styles.row}>
        <View style={styles.progress}>
          <AppText variant="detail" color={saveStatus.error ? "danger" : "mutedText"} isTabular>
            {joinParts([progressLabel, !isReadOnly && getSaveLabel(saveStatus)])}
          </AppText>
          <ProgressBar
            label="Required answers"
            progress={requiredCount > 0 ? answeredCount / requiredCount : 1}
          />
        </View>
        {action}
      </View>
      {saveStatus.error && (
        <Banner
          tone="danger"
          message={getUserMessage(saveStatus.error)}
          actionTitle="Retry"
          onAction={autosave.flushChanges}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs },
});
