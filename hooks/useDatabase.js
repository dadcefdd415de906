import { useSession } from "../context/SessionContext";

export function useDatabase() {
  return useSession().account.database;
}
