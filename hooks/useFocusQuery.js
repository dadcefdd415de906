import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useLazyQuery } from "./useLazyQuery";

/** A `useLazyQuery` that reloads whenever the screen gains focus. */
export function useFocusQuery(loadValue) {
  const { value, error, reloadValue } = useLazyQuery(loadValue);

  useFocusEffect(
    useCallback(() => {
      reloadValue();
    }, [reloadValue]),
  );

  return { value, error, reloadValue };
}
