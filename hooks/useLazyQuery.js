import { useCallback, useRef, useState } from "react";

/**
 * `reloadValue()` calls `loadValue`, which must be memoized. `value` is null until the first success
 * and is kept after a later failure. Only the latest call's outcome is applied.
 */
export function useLazyQuery(loadValue) {
  const [outcome, setOutcome] = useState({ value: null, error: null });
  const latestRequestRef = useRef(null);

  const reloadValue = useCallback(async () => {
    const request = loadValue().then(
      (value) => ({ value, error: null }),
      (error) => ({ error }),
    );
    latestRequestRef.current = request;
    const fields = await request;
    if (latestRequestRef.current === request) {
      setOutcome((previousOutcome) => ({ ...previousOutcome, ...fields }));
    }
  }, [loadValue]);

  return { ...outcome, reloadValue };
}
