import { useSyncExternalStore } from "react";

/** Subscribes to one field of a form store; other fields' changes cause no render. */
export function useFieldState(store, fieldKey) {
  return useSyncExternalStore(store.subscribe, () => store.getStates().get(fieldKey));
}
