import { formatLineTitle } from "../../domain/results/formatSampleLine";
import Chip from "../ui/Chip";
import ResultRow from "./ResultRow";

const ICONS_BY_TONE = { danger: "arrow-up", success: "checkmark" };

export default function InterpretedSampleRow({ sample, inspectionNumber }) {
  const { line, result, limit, outcome, outcomeLabel, tone, note } = sample;
  const isCompared = outcome !== "not_applicable";
  return (
    <ResultRow
      title={formatLineTitle(line, inspectionNumber)}
      subtitle={isCompared ? limit.text : line.analysisName}
      result={result}
      chip={<Chip label={outcomeLabel} tone={tone} icon={ICONS_BY_TONE[tone]} />}
      notes={[isCompared && limit.citation, note]}
    />
  );
}
