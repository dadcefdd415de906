import FormIntro from "../../../components/form/FormIntro";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import DetailRow from "../../../components/ui/DetailRow";
import LoadingState from "../../../components/ui/LoadingState";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useFeedback } from "../../../context/FeedbackContext";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useNow } from "../../../hooks/useNow";
import { useStorageSummary } from "../../../hooks/useStorageSummary";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import {
  formatByteCount,
  formatCount,
  formatNumber,
  formatRelativeDateTime,
} from "../../../utils/format";

function StorageSummary({ summary, onRemoveFiles }) {
  const { showSuccess } = useFeedback();
  const { inspectionCount, fileCount, fileByteCount, removableFileCount, removableByteCount } =
    summary;

  const handleRemoveFiles = useConfirmedAction({
    title: `Remove ${formatCount(removableFileCount, "uploaded file")} from this phone?`,
    message: "The server keeps its copies. You'll need a connection to open them again.",
    confirmTitle: "Remove from this phone",
    async onConfirm() {
      const { byteCount } = await onRemoveFiles();
      showSuccess(`${formatByteCount(byteCount)} freed`);
    },
  });

  return (
    <>
      <Card>
        <DetailRow label="Inspections" value={formatNumber(inspectionCount)} />
        <DetailRow label="Photos and files" value={formatNumber(fileCount)} />
        <DetailRow label="Space used by files" value={formatByteCount(fileByteCount)} />
      </Card>
      <SectionHeader title="Free up space" />
      <Card>
        <FormIntro
          icon="cloud-done-outline"
          message={
            removableFileCount > 0
              ? "Photos and reports that are already uploaded can be removed from this phone. Unsent files always stay."
              : "Nothing to remove. Photos and reports can be removed here once they're uploaded."
          }
        />
        {removableFileCount > 0 && (
          <Button
            title={`Free up ${formatByteCount(removableByteCount)}`}
            variant="secondary"
            onPress={handleRemoveFiles}
          />
        )}
      </Card>
    </>
  );
}

export default function OfflineDataScreen({ navigation }) {
  const now = useNow();
  const { pendingCount, failedCount, lastSyncAt } = useSyncStatus();
  const { summary, error, reloadSummary, removeUploadedFiles } = useStorageSummary();

  return (
    <Screen title="Offline data" onRefresh={reloadSummary}>
      <SectionHeader
        title="Unsent work"
        actionTitle="Open Sync"
        onAction={() => navigation.navigate("SyncDetail")}
      />
      <Card>
        <DetailRow label="Pending changes" value={formatNumber(pendingCount)} />
        <DetailRow label="Failed changes" value={formatNumber(failedCount)} />
        <DetailRow
          label="Last sync"
          value={lastSyncAt ? formatRelativeDateTime(lastSyncAt, now) : "Not yet"}
        />
      </Card>
      <SectionHeader title="Stored on this phone" />
      {error && (
        <Banner
          tone="danger"
          message="Couldn't check what's stored on this phone."
          actionTitle="Retry"
          onAction={reloadSummary}
        />
      )}
      {summary && <StorageSummary summary={summary} onRemoveFiles={removeUploadedFiles} />}
      {!summary && !error && <LoadingState rowCount={2} />}
    </Screen>
  );
}
