import { useMemo, useState } from "react";

import FieldFrame from "../../../components/form/FieldFrame";
import PickerButton from "../../../components/form/PickerButton";
import ImportPreviewRow from "../../../components/lab/ImportPreviewRow";
import AppText from "../../../components/ui/AppText";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import CardList from "../../../components/ui/CardList";
import Screen from "../../../components/ui/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useResultDraft } from "../../../context/ResultDraftContext";
import { mergeImportedResults } from "../../../domain/results/resultDraft";
import { useResultsCsv } from "../../../hooks/useResultFiles";
import { formatCount } from "../../../utils/format";

const UNMATCHED_MESSAGE = "No sample in this order has this ID";

function buildSections({ errors, unmatchedRows, matches }) {
  const unmatchedProblems = unmatchedRows.map(({ rowNumber, sampleCode }) => ({
    rowNumber,
    sampleCode,
    message: UNMATCHED_MESSAGE,
    tone: "warning",
  }));
  return [
    { title: `Rows to fix · ${errors.length}`, rows: errors },
    { title: `Not in this order · ${unmatchedRows.length}`, rows: unmatchedProblems },
    { title: `Ready to import · ${matches.length}`, rows: matches },
  ];
}

function PreviewSummary({
  preview: { matches, errors, unmatchedRows, missingLines },
  sampleCount,
}) {
  const sentences = [
    `${matches.length} of ${formatCount(sampleCount, "sample")} can be imported.`,
    errors.length > 0 && "A sample with a row to fix is left out.",
    missingLines.length > 0 &&
      `The file has no result for ${formatCount(missingLines.length, "sample")}.`,
  ];
  const isClean = matches.length === sampleCount && errors.length + unmatchedRows.length === 0;
  return (
    <Banner tone={isClean ? "success" : "warning"} message={sentences.filter(Boolean).join(" ")} />
  );
}

function CsvFileCard({ fileName, error, onPick }) {
  return (
    <Card>
      <FieldFrame
        label="CSV file"
        hint="Columns: Sample ID, Result and Unit. Analyte, Layer and Comment are optional."
        error={error}
      >
        <PickerButton
          label="CSV file"
          text={fileName}
          placeholder="No file chosen"
          icon="folder-open-outline"
          hasError={Boolean(error)}
          onPress={onPick}
        />
      </FieldFrame>
    </Card>
  );
}

function StarterFileCard({ onShare }) {
  return (
    <Card>
      <AppText variant="strong">Use the starter file</AppText>
      <AppText variant="detail" color="mutedText">
        {
          "It lists this order's samples. Fill in Result, add a row for each further layer or taxon, and save it as CSV UTF-8."
        }
      </AppText>
      <Button
        title="Export starter file"
        variant="secondary"
        icon="share-outline"
        onPress={onShare}
      />
    </Card>
  );
}

export default function ResultImportScreen({ navigation }) {
  const { order, evaluations, updateDraft } = useResultDraft();
  const { shareStarterFile, pickCsvFile } = useResultsCsv(order);
  const { showSuccess } = useFeedback();
  const [selection, setSelection] = useState({});
  const { fileName, preview, error } = selection;
  const sections = useMemo(() => (preview ? buildSections(preview) : []), [preview]);
  const matchCount = preview?.matches.length ?? 0;
  const enteredSampleIds = new Set(
    evaluations.filter(({ isBlank }) => !isBlank).map(({ line }) => line.sampleId),
  );

  async function handlePick() {
    setSelection((await pickCsvFile()) ?? selection);
  }

  function handleImport() {
    updateDraft((draft) => ({ entries: mergeImportedResults(draft, preview.matches) }));
    showSuccess(`Imported ${formatCount(matchCount, "sample")}`);
    navigation.goBack();
  }

  return (
    <Screen
      title="Import results"
      subtitle={order.number}
      headerBadge={null}
      isScrollable={false}
      footer={
        matchCount > 0 ? (
          <Button title={`Import ${formatCount(matchCount, "sample")}`} onPress={handleImport} />
        ) : (
          <Button title="Choose a CSV file" onPress={handlePick} />
        )
      }
    >
      <CardList
        sections={sections}
        getRowKey={({ line, rowNumber }) => line?.sampleId ?? `row-${rowNumber}`}
        renderRow={(row) => (
          <ImportPreviewRow
            row={row}
            inspectionNumber={order.inspectionNumber}
            enteredSampleIds={enteredSampleIds}
          />
        )}
        header={
          <>
            <CsvFileCard fileName={fileName} error={error} onPick={handlePick} />
            {preview ? (
              <PreviewSummary preview={preview} sampleCount={order.sampleLines.length} />
            ) : (
              <StarterFileCard onShare={shareStarterFile} />
            )}
          </>
        }
      />
    </Screen>
  );
}
