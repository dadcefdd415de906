import { useFeedback } from "../../context/FeedbackContext";
import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import AppText from "../ui/AppText";
import EntryActions from "./EntryActions";
import RecordRow from "./RecordRow";
import {
  describeConflict,
  formatChildCounts,
  getDiscardMessage,
  getRecordName,
} from "./recordTexts";
import VersionComparison from "./VersionComparison";

export default function ConflictRow({ entry }) {
  const conflict = entry.record;
  const { confirmAction, showSuccess } = useFeedback();
  const { restoreConflict, getUnsentChildren } = useUnsentWorkActions();
  const name = getRecordName(conflict);
  const childCounts = formatChildCounts(getUnsentChildren(conflict.rowId));
  const texts = describeConflict(conflict, name, childCounts);

  function confirmRestore() {
    return confirmAction({
      title: `${texts.actionTitle} this version?`,
      message: texts.confirmMessage,
      confirmTitle: texts.actionTitle,
      isDestructive: conflict.payload.deleted,
    });
  }

  async function handleRestore() {
    if (!texts.confirmMessage || (await confirmRestore())) {
      await restoreConflict(conflict.id);
      showSuccess(texts.successMessage);
    }
  }

  return (
    <RecordRow record={conflict} name={name} tone="warning">
      <AppText variant="detail">{texts.explanation}</AppText>
      <VersionComparison conflict={conflict} />
      <EntryActions
        entry={entry}
        name={name}
        discardMessage={getDiscardMessage(entry, name, childCounts)}
        actionTitle={texts.actionTitle}
        onAction={handleRestore}
      />
    </RecordRow>
  );
}
