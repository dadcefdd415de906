import PdfScreen from "../../../components/documents/PdfScreen";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { getUserMessage } from "../../../domain/errors";
import { useMediaUri } from "../../../hooks/useMediaUri";
import { buildSafeName } from "../../../utils/fileNames";

const OFFLINE_MESSAGE = "Connect once to download it. After that it opens without signal.";

export default function PdfViewerScreen({ route }) {
  const { mediaKey, title, subtitle } = route.params;
  const { uri, error, retryDownload } = useMediaUri(mediaKey);

  if (uri) {
    const fileName = `${buildSafeName([title, subtitle])}.pdf`;
    return <PdfScreen key={uri} title={title} subtitle={subtitle} uri={uri} fileName={fileName} />;
  }
  return (
    <Screen title={title} subtitle={subtitle}>
      {error ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="Not downloaded yet"
          message={error.code === "unavailable" ? OFFLINE_MESSAGE : getUserMessage(error)}
          actionTitle="Retry"
          onAction={retryDownload}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Opening the PDF"
          message="It stays on this phone, so next time it opens without signal."
        />
      )}
    </Screen>
  );
}
