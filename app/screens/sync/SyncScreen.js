import SignInBanner from "../../../components/account/SignInBanner";
import ConflictRow from "../../../components/sync/ConflictRow";
import FailedCaptureRow from "../../../components/sync/FailedCaptureRow";
import SyncNotices from "../../../components/sync/SyncNotices";
import SyncSummary from "../../../components/sync/SyncSummary";
import UnreadableRow from "../../../components/sync/UnreadableRow";
import UnsentRow from "../../../components/sync/UnsentRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { useUnsentWork, useUnsentWorkActions } from "../../../hooks/useUnsentWork";

const ROW_COMPONENTS_BY_KIND = {
  item: UnsentRow,
  upload: UnsentRow,
  capture: FailedCaptureRow,
  conflict: ConflictRow,
  unreadable: UnreadableRow,
};

function renderEntry(entry) {
  const EntryRow = ROW_COMPONENTS_BY_KIND[entry.kind];
  return <EntryRow entry={entry} />;
}

export default function SyncScreen() {
  const { failedEntries, conflictEntries, changeEntries, uploadEntries } = useUnsentWork();
  const { retryEntry } = useUnsentWorkActions();
  const { showSuccess, showError } = useFeedback();
  const syncNow = useSyncNow();

  async function handleSyncNow() {
    const { error, state } = await syncNow();
    if (error) {
      showError(error);
    } else if (state === "synced") {
      showSuccess("Sync complete");
    }
  }

  const sections = [
    {
      title: "Not sent",
      rows: failedEntries,
      actionTitle: failedEntries.length > 1 ? "Retry all" : null,
      onAction: () => Promise.all(failedEntries.map(retryEntry)),
    },
    { title: "Changed on two devices", rows: conflictEntries },
    { title: "Changes to send", rows: changeEntries },
    { title: "Photos to upload", rows: uploadEntries },
  ];

  return (
    <Screen
      title="Sync"
      headerBadge={null}
      isScrollable={false}
      footer={<Button title="Sync now" icon="sync" onPress={handleSyncNow} />}
    >
      <CardList
        sections={sections}
        renderRow={renderEntry}
        onRefresh={syncNow}
        header={
          <>
            <SignInBanner />
            <SyncSummary changeCount={changeEntries.length} uploadCount={uploadEntries.length} />
            <SyncNotices />
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title="Nothing to send"
            message="Everything you saved on this phone is on the server."
          />
        }
      />
    </Screen>
  );
}
