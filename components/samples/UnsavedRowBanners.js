import { useChildDrafts } from "../../hooks/useChildDrafts";
import UnsavedBanner from "../ui/UnsavedBanner";

/**
 * A banner for each row of `table` with unsaved entries, named by its `codeField`.
 * `onOpen` receives the row's ID, or undefined for a new row.
 */
export default function UnsavedRowBanners({ table, inspectionId, rows, codeField, onOpen }) {
  const { drafts } = useChildDrafts(table, inspectionId);

  return Object.entries(drafts).map(([rowKey, values]) => {
    const row = rows.find((candidate) => candidate.id === rowKey);
    return (
      <UnsavedBanner
        key={rowKey}
        name={(row ?? values)[codeField]}
        isStored={Boolean(row)}
        onContinue={() => onOpen(row?.id)}
      />
    );
  });
}
