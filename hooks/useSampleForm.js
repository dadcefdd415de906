import memoize from "lodash/memoize";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import {
  buildSampleValues,
  parseSampleValues,
  validateSampleValues,
} from "../domain/samples/sampleForm";
import { getAreaChanges, suggestNewSample, suggestNextSample } from "../domain/samples/suggestions";
import { getUsedSampleCodes } from "../domain/samples/validateSample";
import { useChildForm } from "./useChildForm";
import { useHomogeneousAreas } from "./useHomogeneousAreas";
import { useSampleActions } from "./useSamples";

/**
 * The sample editor's form, with `selectArea(area)`. `requestedArea` is the homogeneous area that
 * the route names. `submit({ shouldContinue: true })` starts the next sample instead of `onDone`.
 */
export function useSampleForm({
  inspection,
  storedSample,
  samples,
  requestedArea,
  childDrafts,
  onDone,
}) {
  const { decimalSeparator } = useServices();
  const { showSuccess } = useFeedback();
  const { saveSample } = useSampleActions();
  const { areas } = useHomogeneousAreas(inspection.id);
  const getUsedCodes = useMemo(
    () => memoize((sampleId) => getUsedSampleCodes(samples, sampleId)),
    [samples],
  );

  function handleSaved(savedSample, { shouldContinue } = {}) {
    showSuccess(`${savedSample.sampleCode} saved`);
    if (!shouldContinue) {
      onDone();
      return;
    }
    form.startNewRow(suggestNextSample({ savedSample, samples }));
  }

  const form = useChildForm({
    childDrafts,
    rows: samples,
    rowId: storedSample?.id,
    suggestFields: () => suggestNewSample({ inspection, samples, area: requestedArea }),
    buildValues: (sample) => buildSampleValues(sample, decimalSeparator),
    validate: (values) =>
      validateSampleValues(values, { decimalSeparator, usedCodes: getUsedCodes(values.id) }),
    saveValues: (values) =>
      saveSample({ ...parseSampleValues(values, decimalSeparator), inspectionId: inspection.id }),
    onSaved: handleSaved,
  });

  function selectArea(area) {
    const inspectionNumber = inspection.number;
    form.setValues(getAreaChanges({ values: form.values, area, areas, samples, inspectionNumber }));
  }

  // The area editor returns to an open sample editor by changing the route's area.
  const appliedAreaIdRef = useRef(requestedArea?.id);
  const applyRequestedArea = useEffectEvent(selectArea);
  useEffect(() => {
    if (requestedArea && requestedArea.id !== appliedAreaIdRef.current) {
      appliedAreaIdRef.current = requestedArea.id;
      applyRequestedArea(requestedArea);
    }
  }, [requestedArea]);

  return { ...form, selectArea };
}
