import { useSyncStatus } from "../../hooks/useSyncStatus";
import Banner from "../ui/Banner";

/** Warns of what would affect publishing a draft that started from `baseVersion`. */
export default function PublishNotice({ latestTemplate, baseVersion }) {
  const { isOnline } = useSyncStatus();
  const { version, publishedByName } = latestTemplate;

  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="Publishing needs a connection. Your draft stays on this phone."
      />
    );
  }
  if (version > baseVersion) {
    return (
      <Banner
        message={`${publishedByName} published version ${version} after you began. Your draft doesn't include those changes.`}
      />
    );
  }
  return null;
}
