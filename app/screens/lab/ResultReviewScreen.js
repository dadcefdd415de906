import { useMemo, useRef, useState } from "react";

import TextField from "../../../components/form/TextField";
import ReportFileField from "../../../components/lab/ReportFileField";
import StaleDraftBanner from "../../../components/lab/StaleDraftBanner";
import ResultRow from "../../../components/results/ResultRow";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import CardList from "../../../components/ui/CardList";
import Chip from "../../../components/ui/Chip";
import Screen from "../../../components/ui/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useResultDraft } from "../../../context/ResultDraftContext";
import { formatResultLines } from "../../../domain/results/formatFinding";
import { formatLineTitle } from "../../../domain/results/formatSampleLine";
import { reviewResults } from "../../../domain/results/reviewResults";
import { validateAmendmentReason } from "../../../domain/results/validateResults";
import { useIsOnline } from "../../../hooks/useSyncStatus";

const NO_PDF_CONFIRMATION = {
  title: "Post without a PDF?",
  message: "The inspector will get the values but no lab report.",
  confirmTitle: "Post without PDF",
};

function buildSections(samples, isAmendment) {
  if (!isAmendment) {
    return [{ title: `Results · ${samples.length}`, rows: samples }];
  }
  const changedSamples = samples.filter(({ previousResult }) => previousResult !== null);
  const unchangedSamples = samples.filter(({ previousResult }) => previousResult === null);
  return [
    { title: `Changed · ${changedSamples.length}`, rows: changedSamples },
    { title: `Unchanged · ${unchangedSamples.length}`, rows: unchangedSamples },
  ];
}

function ReviewRow({ sample, inspectionNumber }) {
  const { line, result, previousResult, outcome, outcomeLabel, tone, note } = sample;
  const isIndeterminate = outcome === "indeterminate";
  return (
    <ResultRow
      title={formatLineTitle(line, inspectionNumber)}
      subtitle={line.analysisName}
      result={result}
      chip={(isIndeterminate || outcome === "exceeds") && <Chip label={outcomeLabel} tone={tone} />}
      notes={[
        previousResult && `Was: ${formatResultLines(previousResult).join("; ")}`,
        isIndeterminate && note,
      ]}
    />
  );
}

function ReportFields({ reasonError }) {
  const { order, draft, updateDraft } = useResultDraft();

  return (
    <Card>
      {order.revision > 0 && (
        <TextField
          label="Reason for amendment"
          hint={`Revision ${order.revision} stays readable, marked superseded.`}
          isRequired
          multiline
          value={draft.amendmentReason}
          error={reasonError}
          onChange={(text) => updateDraft(() => ({ amendmentReason: text }))}
        />
      )}
      <ReportFileField
        value={draft.reportFile}
        onChange={(file) => updateDraft(() => ({ reportFile: file }))}
      />
    </Card>
  );
}

export default function ResultReviewScreen({ navigation }) {
  const { order, currentResults, draft, evaluations, postDraft } = useResultDraft();
  const { confirmAction, showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isAmendment = order.revision > 0;
  const { amendmentReason, reportFile } = draft;
  const reasonError = validateAmendmentReason({
    amendmentReason,
    expectedRevision: order.revision,
  }).amendmentReason;
  const sections = useMemo(
    () => buildSections(reviewResults({ order, currentResults, evaluations }), isAmendment),
    [order, currentResults, evaluations, isAmendment],
  );

  async function handlePost() {
    setIsSubmitted(true);
    if (reasonError) {
      listRef.current.scrollToTop({ animated: true });
      return;
    }
    if (reportFile === null && !(await confirmAction(NO_PDF_CONFIRMATION))) {
      return;
    }
    await postDraft();
    showSuccess(`${isAmendment ? "Amendment" : "Results"} ${isOnline ? "posted" : "queued"}`);
    navigation.popTo("LabOrder", { orderId: order.id });
  }

  return (
    <Screen
      title="Review results"
      subtitle={order.number}
      isScrollable={false}
      footer={
        <Button title={isAmendment ? "Post amendment" : "Post results"} onPress={handlePost} />
      }
    >
      <CardList
        hasFields
        ref={listRef}
        sections={sections}
        getRowKey={({ line }) => line.sampleId}
        renderRow={(sample) => (
          <ReviewRow sample={sample} inspectionNumber={order.inspectionNumber} />
        )}
        header={
          <>
            <StaleDraftBanner draft={draft} order={order} />
            <ReportFields reasonError={isSubmitted ? reasonError : null} />
          </>
        }
      />
    </Screen>
  );
}
