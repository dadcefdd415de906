import { useSyncStatus } from "../../hooks/useSyncStatus";
import { formatCount } from "../../utils/format";
import Banner from "../ui/Banner";

export default function SyncNotices() {
  const { isOnline, pullErrorMessage, isRepairing, malformedRowCount } = useSyncStatus();
  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="phone-portrait-outline"
          message="Your work is saved on this phone. It will be sent when you're back online."
        />
      )}
      {isOnline && Boolean(pullErrorMessage) && (
        <Banner tone="danger" title="Some updates aren't arriving" message={pullErrorMessage} />
      )}
      {isRepairing && (
        <Banner message="Some downloaded records couldn't be read, so they will download again." />
      )}
      {malformedRowCount > 0 && (
        <Banner
          message={`${formatCount(malformedRowCount, "record")} on the server couldn't be read. Update the app, or tell your admin.`}
        />
      )}
    </>
  );
}
