import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { isUnexpectedError } from "../domain/errors";

const INITIAL_OUTCOME = { value: null, error: null, loadValue: null };

function useLazyQuery(loadValue) {
  const { reportError } = useServices();
  const [outcome, setOutcome] = useState(INITIAL_OUTCOME);
  const latestRequestRef = useRef(null);

  const reloadValue = useCallback(async () => {
    const request = loadValue().then(
      (value) => ({ value, error: null }),
      (error) => ({ error }),
    );
    latestRequestRef.current = request;
    const fields = await request;
    if (fields.error && isUnexpectedError(fields.error)) {
      reportError(fields.error);
    }
    if (latestRequestRef.current === request) {
      setOutcome((previousOutcome) => ({ ...previousOutcome, ...fields, loadValue }));
    }
  }, [loadValue, reportError]);

  function resetQuery() {
    setOutcome(INITIAL_OUTCOME);
    return reloadValue();
  }

  const { value, error } = outcome;
  return { value, error, isStale: outcome.loadValue !== loadValue, reloadValue, resetQuery };
}

/**
 * Calls the memoized, asynchronous `loadValue` on mount and whenever it or `reloadKey` changes, and
 * returns the outcome of the latest call. An unexpected `error` is also reported.
 *
 * - `value` is null until the first success, and is kept after a later `error`.
 * - `isStale` is true until a call of the current `loadValue` has settled.
 * - `reloadValue()` calls it again. `resetQuery()` first clears `value` and `error`.
 */
export function useQuery(loadValue, reloadKey) {
  const query = useLazyQuery(loadValue);
  const { reloadValue } = query;

  useEffect(() => {
    reloadValue();
  }, [reloadValue, reloadKey]);

  return query;
}

/** Like `useQuery`, but loads whenever the screen gains focus. */
export function useFocusQuery(loadValue) {
  const query = useLazyQuery(loadValue);
  const { reloadValue } = query;

  useFocusEffect(
    useCallback(() => {
      reloadValue();
    }, [reloadValue]),
  );

  return query;
}
