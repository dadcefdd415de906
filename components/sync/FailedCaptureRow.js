import { useRow } from "../../hooks/useRows";
import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import AppText from "../ui/AppText";
import EntryActions from "./EntryActions";
import RecordRow from "./RecordRow";

const DISCARD_MESSAGE =
  "A photo without its stamp exists only on this phone. This can't be undone.";

/** A picture that could not be stamped, and so is not in the outbox. */
export default function FailedCaptureRow({ entry }) {
  const { inspectionId, takenAt } = entry.record;
  const { retryEntry } = useUnsentWorkActions();
  const { row: inspection, isLoading } = useRow("inspections", inspectionId);
  const record = { table: "photos", inspectionId, payload: {}, savedAt: Date.parse(takenAt) };

  return (
    <RecordRow record={record} name="Photo" label="New photo" tone="danger">
      <AppText variant="detail" weight="medium" color="danger">
        {inspection || isLoading
          ? "This photo couldn't be stamped, so it hasn't been uploaded."
          : "This photo's inspection is no longer on this phone."}
      </AppText>
      <EntryActions
        entry={entry}
        name="Photo"
        discardMessage={DISCARD_MESSAGE}
        actionTitle="Retry"
        onAction={() => retryEntry(entry)}
      />
    </RecordRow>
  );
}
