import { shallowEqual, useSelector } from "react-redux";

import { useSession } from "../context/SessionContext";
import { selectSyncStatus } from "../context/store/syncSlice";

/** Returns the counts and progress of sync. `state` is synced, pending, offline or failed. */
export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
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
