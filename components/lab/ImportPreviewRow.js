import { formatLineTitle } from "../../domain/results/formatSampleLine";
import { joinParts } from "../../utils/format";
import ResultRow from "../results/ResultRow";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

function ProblemRow({ problem: { rowNumber, sampleCode, message, tone = "danger" } }) {
  return (
    <ListRow
      icon="alert-circle-outline"
      tone={tone}
      title={joinParts([`Row ${rowNumber}`, sampleCode])}
    >
      <AppText variant="detail" color="mutedText">
        {message}
      </AppText>
    </ListRow>
  );
}

/** `row` is a match of `matchCsvRows`, which has a `line`, or a problem in one row of the file. */
export default function ImportPreviewRow({ row, inspectionNumber, enteredSampleIds }) {
  const { line, result } = row;
  if (!line) {
    return <ProblemRow problem={row} />;
  }
  return (
    <ResultRow
      title={formatLineTitle(line, inspectionNumber)}
      subtitle={line.analysisName}
      result={result}
      chip={
        enteredSampleIds.has(line.sampleId) && <Chip label="Replaces your entry" tone="warning" />
      }
    />
  );
}
