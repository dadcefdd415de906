import { useSession } from "../context/SessionContext";
import { useFocusQuery } from "./useQuery";

/** Returns the counts of the account's stored rows and files. `summary` is null until loaded. */
export function useStorageSummary() {
  const { account } = useSession();
  const { value, error, reloadValue } = useFocusQuery(account.getStorageSummary);

  return {
    summary: value,
    error,
    reloadSummary: reloadValue,
    removeUploadedFiles: () => account.removeUploadedFiles().finally(reloadValue),
  };
}
