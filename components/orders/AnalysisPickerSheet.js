import uniq from "lodash/uniq";

import { formatCount, joinParts } from "../../utils/format";
import SearchSheet from "../ui/SearchSheet";

function buildAnalysisOptions(items) {
  return uniq(items.flatMap((item) => item.offeredAnalyses)).map((analysis) => {
    const matchCount = items.filter((item) => item.offeredAnalyses.includes(analysis)).length;
    const matchText = `fits ${matchCount} of ${formatCount(items.length, "sample")}`;
    return {
      value: analysis.code,
      label: analysis.name,
      description: joinParts([`Code ${analysis.code}`, items.length > 1 && matchText]),
    };
  });
}

/** Picks an analysis for one or more draft `items`. It is open while mounted. */
export default function AnalysisPickerSheet({ items, onSelect, onClose }) {
  const currentCodes = uniq(items.map((item) => item.analysis?.code));
  const subject = items.length === 1 ? items[0].sample.sampleCode : "all samples";

  return (
    <SearchSheet
      isVisible
      title={`Analysis for ${subject}`}
      noun="analyses"
      options={buildAnalysisOptions(items)}
      value={currentCodes.length === 1 ? currentCodes[0] : null}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
