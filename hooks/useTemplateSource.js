import { useEffect, useMemo, useState } from "react";

import { parseTemplateSource } from "../domain/forms/templateSource";

const TYPING_PAUSE_MS = 300;

/**
 * Returns `parseTemplateSource` of `source` as of the last pause in typing, because a large template
 * takes longer than a keystroke to validate. `parseCurrentSource()` catches up and returns the result.
 */
export function useTemplateSource(source) {
  const [settledSource, setSettledSource] = useState(source);
  const { template, errors } = useMemo(() => parseTemplateSource(settledSource), [settledSource]);

  useEffect(() => {
    const timer = setTimeout(() => setSettledSource(source), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [source]);

  function parseCurrentSource() {
    setSettledSource(source);
    return parseTemplateSource(source);
  }

  return { template, errors, parseCurrentSource };
}
