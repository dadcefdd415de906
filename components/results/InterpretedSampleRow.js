import { formatLineTitle } from "../../domain/results/formatSampleLine";
import { SAMPLE_PURPOSE_LABELS, SURFACE_TYPE_LABELS } from "../../domain/samples/types";
import { joinParts } from "../../utils/format";
import Chip from "../ui/Chip";
import ResultRow from "./ResultRow";

const LABELED_PURPOSES = ["outdoor_reference", "personal", "duplicate"];
const ICONS_BY_TONE = { danger: "arrow-up", success: "checkmark" };

export default function InterpretedSampleRow({ sample, inspectionNumber }) {
  const { line, result, limit, outcome, outcomeLabel, tone, note } = sample;
  const isCompared = outcome !== "not_applicable";
  const purposeText =
    LABELED_PURPOSES.includes(line.purpose) && SAMPLE_PURPOSE_LABELS[line.purpose];
  return (
    <ResultRow
      title={formatLineTitle(line, inspectionNumber)}
      subtitle={isCompared ? limit.text : line.analysisName}
      result={result}
      chip={<Chip label={outcomeLabel} tone={tone} icon={ICONS_BY_TONE[tone]} />}
      notes={[
        joinParts([
          line.homogeneousAreaCode,
          line.material,
          SURFACE_TYPE_LABELS[line.surfaceType],
          purposeText,
          isCompared && limit.citation,
        ]),
        note,
      ]}
    />
  );
}
