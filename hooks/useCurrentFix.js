import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "../context/ServicesContext";

/** Returns the position read when the screen last gained focus, or null. It never prompts. */
export function useCurrentFix() {
  const { location, reportError } = useServices();
  const [fix, setFix] = useState(null);

  useFocusEffect(
    useCallback(() => {
      location.getCurrentFix().then(setFix, reportError);
    }, [location, reportError]),
  );

  return fix;
}
