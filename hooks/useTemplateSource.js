import { useEffect, useMemo, useState } from "react";

import { parseTemplateSource } from "../domain/forms/templateSource";

const PARSE_DEBOUNCE_MS = 300;

/**
 * Returns `parseTemplateSource` of the debounced `source`, because a large template takes longer
 * than a keystroke to validate. `parseCurrentSource()` flushes the debounce and returns the result.
 */
export function useTemplateSource(source) {
  const [debouncedSource, setDebouncedSource] = useState(source);
  const { template, errors } = useMemo(
    () => parseTemplateSource(debouncedSource),
    [debouncedSource],
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSource(source), PARSE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [source]);

  function parseCurrentSource() {
    setDebouncedSource(source);
    return parseTemplateSource(source);
  }

  return { template, errors, parseCurrentSource };
}
