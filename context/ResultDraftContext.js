import { createContext, useContext } from "react";

export const ResultDraftContext = createContext(null);

/** Returns the value of `useResultDraftState` that the result entry screens share. */
export function useResultDraft() {
  return useContext(ResultDraftContext);
}
