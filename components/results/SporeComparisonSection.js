import { useMemo, useState } from "react";

import { formatResultLines } from "../../domain/results/formatFinding";
import { formatLineTitle } from "../../domain/results/formatSampleLine";
import { compareSpores, SPORE_UNIT } from "../../domain/results/sporeComparison";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import FilterChips from "../ui/FilterChips";
import SectionHeader from "../ui/SectionHeader";
import SporeChart from "./SporeChart";

function describeMissingCounts(result) {
  if (result.disposition === "analyzed") {
    return `The lab gave no counts in ${SPORE_UNIT} for this sample.`;
  }
  return `${formatResultLines(result)[0]}, so there are no counts to compare.`;
}

export default function SporeComparisonSection({ samples, inspectionNumber }) {
  const comparison = useMemo(() => compareSpores(samples), [samples]);
  const [selectedSampleId, setSelectedSampleId] = useState(null);
  if (comparison === null) {
    return null;
  }
  const { indoorSamples, maxValue, outdoorSampleCount } = comparison;
  const { line, result, getTaxa } =
    indoorSamples.find((sample) => sample.line.sampleId === selectedSampleId) ?? indoorSamples[0];
  const taxa = getTaxa();
  const options = indoorSamples.map((sample) => ({
    value: sample.line.sampleId,
    label: formatLineTitle(sample.line, inspectionNumber),
  }));
  return (
    <>
      <SectionHeader title="Indoors and outdoors" />
      <FilterChips
        label="Indoor sample"
        options={options}
        value={line.sampleId}
        onChange={setSelectedSampleId}
      />
      <Card>
        {taxa.length > 0 ? (
          <SporeChart taxa={taxa} maxValue={maxValue} outdoorSampleCount={outdoorSampleCount} />
        ) : (
          <AppText variant="detail">{describeMissingCounts(result)}</AppText>
        )}
        {outdoorSampleCount === 0 && (
          <AppText variant="caption" color="mutedText">
            This order has no outdoor counts to compare with.
          </AppText>
        )}
      </Card>
    </>
  );
}
