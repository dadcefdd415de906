import { useSelector } from "react-redux";

import { selectOutboxItem } from "../context/store/syncSlice";
import { useDatabase } from "./useDatabase";

/** Returns the next unsent change of a row, or null. A command item has `name` and `payload`. */
export function useOutboxItem(table, rowId) {
  const database = useDatabase();
  const item = useSelector((state) => selectOutboxItem(state, table, rowId));
  return { item, discardItem: () => database.discardItem(item.id) };
}
