import { getRowTitle } from "../../domain/forms/rows";
import { useRowDraft } from "../../hooks/useRowEditor";
import UnsavedBanner from "../ui/UnsavedBanner";

/** Shown while the repeating `section` has a row draft. `rows` are the section's stored rows. */
export default function RowDraftBanner({ inspectionId, section, rows, onContinue }) {
  const { draft } = useRowDraft({ inspectionId, sectionKey: section.key });

  if (!draft) {
    return null;
  }
  return (
    <UnsavedBanner
      name={getRowTitle(section, rows, draft.rowId)}
      isStored={rows.some((row) => row.id === draft.rowId)}
      onContinue={onContinue}
    />
  );
}
