import ReadOnlyFormBanner from "../../../components/template/ReadOnlyFormBanner";
import RowDetails from "../../../components/template/RowDetails";
import RowEditor from "../../../components/template/RowEditor";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import UnreadableDraftScreen from "../../../components/ui/UnreadableDraftScreen";
import { useAnswerRows } from "../../../hooks/useAnswers";
import { useRowDraft } from "../../../hooks/useRowEditor";

export default function FormRowEditorScreen({ route }) {
  const { inspectionId, sectionKey, rowId } = route.params;
  const answerRows = useAnswerRows({ inspectionId, sectionKey });
  const rowDraft = useRowDraft({ inspectionId, sectionKey });
  const { inspection, section, rows, siteName, isOwner, isEditable } = answerRows;
  const row = rows.find(({ id }) => id === rowId);
  const isLoading = answerRows.isLoading || rowDraft.isLoading;

  if (isLoading || !section || (!isEditable && !row)) {
    return <RecordFallbackScreen noun="entry" isLoading={isLoading} />;
  }
  if (isEditable && rowDraft.unreadableKey) {
    return <UnreadableDraftScreen title={section.rowLabel} draftKey={rowDraft.unreadableKey} />;
  }
  if (isEditable) {
    return <RowEditor answerRows={answerRows} initialRow={row} rowDraft={rowDraft} />;
  }
  return (
    <Screen title={`${section.rowLabel} ${row.number}`} subtitle={siteName}>
      <ReadOnlyFormBanner inspection={inspection} isOwner={isOwner} />
      <RowDetails row={row} />
    </Screen>
  );
}
