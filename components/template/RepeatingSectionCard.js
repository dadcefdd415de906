import { formatInlineLabel } from "../../domain/forms/formatAnswer";
import { useFieldState } from "../../hooks/useFieldState";
import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListCard from "../ui/ListCard";
import AnswerRow from "./AnswerRow";
import RowDraftBanner from "./RowDraftBanner";

const MAX_INLINE_ROWS = 5;

/** A repeating section within a form. With `onOpenRowList`, only its latest rows are listed. */
export default function RepeatingSectionCard({
  store,
  inspectionId,
  sectionKey,
  isSubmitted,
  isReadOnly,
  onOpenRow,
  onOpenRowList,
}) {
  const { field: section, rows = [], error, isMissing } = useFieldState(store, sectionKey);
  const inlineRows = onOpenRowList ? rows.slice(-MAX_INLINE_ROWS) : rows;

  if (isReadOnly && rows.length === 0) {
    return (
      <Card>
        <AppText color="mutedText">None recorded</AppText>
      </Card>
    );
  }
  return (
    <>
      {Boolean(inspectionId) && !isReadOnly && (
        <RowDraftBanner
          inspectionId={inspectionId}
          section={section}
          rows={rows}
          onContinue={() => onOpenRow(sectionKey)}
        />
      )}
      <ListCard>
        {inlineRows.length < rows.length && (
          <Button
            variant="link"
            icon="search"
            title={`Show all ${rows.length}`}
            onPress={() => onOpenRowList(sectionKey)}
          />
        )}
        {inlineRows.map((row) => (
          <AnswerRow
            key={row.number}
            section={section}
            row={row}
            onPress={() => onOpenRow(sectionKey, row.id)}
          />
        ))}
        {!isReadOnly && (
          <Button
            variant="link"
            icon="add"
            title={`Add ${formatInlineLabel(section.rowLabel)}`}
            onPress={() => onOpenRow(sectionKey)}
          />
        )}
      </ListCard>
      <FieldError message={isMissing && !isSubmitted ? null : error} />
    </>
  );
}
