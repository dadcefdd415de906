import findIndex from "lodash/findIndex";
import { useCallback, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { hasSingleValue } from "../domain/results/resultDraft";

/**
 * Moves focus between the result inputs of a CardList, whose recycled cells are neither all mounted
 * nor in visual sequence. Both callbacks are stable, so memoized rows do not re-render.
 */
export function useResultInputFocus(listRef, evaluations) {
  const [textInputs] = useState(() => new Map());
  const evaluationsRef = useRef(evaluations);

  useEffect(() => {
    evaluationsRef.current = evaluations;
  }, [evaluations]);

  const registerInput = useCallback(
    (sampleId, textInput) => {
      textInputs.set(sampleId, textInput);
    },
    [textInputs],
  );

  const focusNextInput = useCallback(
    async (sampleId) => {
      const rows = evaluationsRef.current;
      const rowIndex = rows.findIndex(({ line }) => line.sampleId === sampleId);
      const nextIndex = findIndex(rows, hasSingleValue, rowIndex + 1);
      if (nextIndex === -1) {
        Keyboard.dismiss();
        return;
      }
      const nextSampleId = rows[nextIndex].line.sampleId;
      if (!textInputs.get(nextSampleId)) {
        await listRef.current.scrollToIndex({ index: nextIndex });
      }
      textInputs.get(nextSampleId)?.focus();
    },
    [listRef, textInputs],
  );

  return { registerInput, focusNextInput };
}
