import { useRow } from "../../hooks/useRows";
import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import AppText from "../ui/AppText";
import EntryActions from "./EntryActions";
import RecordRow from "./RecordRow";
import {
  formatChildCounts,
  getChangeLabel,
  getDiscardMessage,
  getFailureMessage,
  getPendingMessage,
  getRecordName,
} from "./recordTexts";

/** An outbox item or an upload, pending or failed. */
export default function UnsentRow({ entry }) {
  const { record } = entry;
  const { retryEntry, getUnsentChildren } = useUnsentWorkActions();
  const { row } = useRow(record.table, record.op === "command" ? record.rowId : null);
  const name = getRecordName(record, row);
  const label = getChangeLabel(entry);

  if (!record.isFailed) {
    const message = getPendingMessage(entry);
    return (
      <RecordRow record={record} name={name} label={label} tone="neutral">
        {message && (
          <AppText variant="detail" color="warning">
            {message}
          </AppText>
        )}
      </RecordRow>
    );
  }
  const childCounts = formatChildCounts(getUnsentChildren(record.rowId));
  return (
    <RecordRow record={record} name={name} label={label} tone="danger">
      <AppText variant="detail" weight="medium" color="danger">
        {getFailureMessage(record, row)}
      </AppText>
      <EntryActions
        entry={entry}
        name={name}
        discardMessage={getDiscardMessage(entry, name, childCounts)}
        actionTitle="Retry"
        onAction={() => retryEntry(entry)}
      />
    </RecordRow>
  );
}
