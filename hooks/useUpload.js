import { useSelector } from "react-redux";

import { selectUploadState } from "../context/store/syncSlice";
import { useDatabase } from "./useDatabase";

/** `uploadState` of a photo is pending, failed, or uploaded when this device has nothing to send. */
export function useUpload(mediaKey) {
  const database = useDatabase();
  const uploadState = useSelector((state) => selectUploadState(state, mediaKey));
  return { uploadState, retryUpload: () => database.retryUpload(mediaKey) };
}
