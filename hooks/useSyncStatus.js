import { shallowEqual, useSelector } from "react-redux";

import { useSession } from "../context/SessionContext";
import { selectSyncStatus } from "../context/store/syncSlice";
import { useFailedCaptures } from "./useFailedCaptures";

/** Returns the counts and progress of sync. `state` is synced, pending, offline or failed. */
export function useSyncStatus() {
  const status = useSelector(selectSyncStatus, shallowEqual);
  const failedCaptureCount = useFailedCaptures().length;
  if (failedCaptureCount === 0) {
    return status;
  }
  return { ...status, state: "failed", failedCount: status.failedCount + failedCaptureCount };
}

export function useIsOnline() {
  return useSelector((state) => selectSyncStatus(state).isOnline);
}

/** Returns the number of pending and failed changes on this device. */
export function useUnsentCount() {
  const { pendingCount, failedCount } = useSyncStatus();
  return pendingCount + failedCount;
}

/** Returns a function that resolves after one attempt to sync, whatever its outcome. */
export function useSyncNow() {
  return useSession().account.syncEngine.syncNow;
}
