import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { selectSyncStatus } from "../context/store/syncSlice";
import { getMediaFileKey } from "../domain/media";

async function resolveUri({ account, files, mediaKey, shouldDownload }) {
  if (shouldDownload) {
    return account.mediaStore.getUrl(mediaKey);
  }
  const fileKey = getMediaFileKey(account.database.uid, mediaKey);
  return (await files.hasFile(fileKey)) ? files.getUri(fileKey) : null;
}

/**
 * Returns the URI of the local copy of `mediaKey`, which is downloaded once unless `shouldDownload`
 * is false. A failed download is repeated when the connection returns.
 */
export function useMediaUri(mediaKey, { shouldDownload = true } = {}) {
  const { account } = useSession();
  const { files } = useServices();
  const isOnline = useSelector((state) => selectSyncStatus(state).isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    function storeOutcome(uri, error) {
      if (isCurrent) {
        setOutcome({ mediaKey, shouldDownload, attemptCount, uri, error });
      }
    }

    if (mediaKey) {
      resolveUri({ account, files, mediaKey, shouldDownload }).then(
        (uri) => storeOutcome(uri, null),
        (error) => storeOutcome(null, error),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [account, files, mediaKey, shouldDownload, attemptCount, isOnline]);

  // A recycled list cell still holds the outcome of its previous key.
  const isSettled =
    outcome !== null &&
    outcome.mediaKey === mediaKey &&
    outcome.shouldDownload === shouldDownload &&
    outcome.attemptCount === attemptCount;
  return {
    uri: isSettled ? outcome.uri : null,
    isLoading: Boolean(mediaKey) && !isSettled,
    error: isSettled ? outcome.error : null,
    retryDownload: () => setAttemptCount(attemptCount + 1),
  };
}
