import { useCallback } from "react";
import { useSelector } from "react-redux";

import { useSession } from "../context/SessionContext";
import { selectSyncStatus } from "../context/store/syncSlice";
import { useQuery } from "./useQuery";

/**
 * Returns the `uri` of the local copy of `mediaKey`, which is downloaded once. `uri` and `error` are
 * both null while loading. A failed download is repeated when the connection returns.
 */
export function useMediaUri(mediaKey) {
  const { mediaStore } = useSession().account;
  const isOnline = useSelector((state) => selectSyncStatus(state).isOnline);
  const loadUri = useCallback(
    async () => (mediaKey ? mediaStore.getUrl(mediaKey) : null),
    [mediaStore, mediaKey],
  );
  const { value, error, isStale, resetQuery } = useQuery(loadUri, isOnline);

  // A recycled list cell still holds the outcome of its previous `mediaKey`.
  return {
    uri: isStale || error ? null : value,
    error: isStale ? null : error,
    retryDownload: resetQuery,
  };
}
