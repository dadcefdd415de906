import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

/**
 * Calls `loadValue`, which must be memoized, whenever the screen gains focus. `value` is null until
 * the first success and survives a later failure. Only the latest call's outcome is applied.
 */
export function useFocusQuery(loadValue) {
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

  useFocusEffect(
    useCallback(() => {
      reloadValue();
    }, [reloadValue]),
  );

  return { ...outcome, reloadValue };
}
