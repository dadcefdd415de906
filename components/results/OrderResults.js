import { useState } from "react";

import { useInterpretedOrder } from "../../hooks/useResults";
import Banner from "../ui/Banner";
import LoadingState from "../ui/LoadingState";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";
import AreaRollupSection from "./AreaRollupSection";
import InterpretedSampleRow from "./InterpretedSampleRow";
import LabReportCard from "./LabReportCard";
import RevisionPicker from "./RevisionPicker";
import SporeComparisonSection from "./SporeComparisonSection";

// A sample with several findings is a tall row, so few of them fill the screen.
const FIRST_PAGE_SAMPLE_COUNT = 12;

function RevisionResults({ order, onExport }) {
  const [revision, setRevision] = useState(order.revision);
  const { summary, samples, isLoading, isComplete } = useInterpretedOrder(order, revision);
  if (isLoading) {
    return <LoadingState />;
  }
  const { inspectionNumber } = order;
  const report = order.reports.find((candidate) => candidate.revision === revision);
  const isSuperseded = revision < order.revision;
  const hasAreas = order.sampleLines.some((line) => line.homogeneousAreaId);
  const canExport = Boolean(onExport) && !isSuperseded;
  return (
    <>
      {isComplete ? (
        <Banner
          tone={isSuperseded ? "neutral" : summary.tone}
          message={isSuperseded ? `Superseded: ${summary.text}` : summary.text}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          message="Some results haven't downloaded to this phone yet."
        />
      )}
      {order.revision > 1 && (
        <RevisionPicker order={order} revision={revision} onChange={setRevision} />
      )}
      {hasAreas && !isSuperseded && <AreaRollupSection order={order} />}
      <SporeComparisonSection samples={samples} inspectionNumber={inspectionNumber} />
      <SectionHeader
        title={isSuperseded ? "Superseded results" : "Results"}
        actionTitle={canExport ? "Export" : null}
        onAction={onExport}
      />
      <PagedList
        rows={samples}
        firstPageSize={FIRST_PAGE_SAMPLE_COUNT}
        renderRow={(sample) => (
          <InterpretedSampleRow
            key={sample.line.sampleId}
            sample={sample}
            inspectionNumber={inspectionNumber}
          />
        )}
      />
      <LabReportCard report={report} orderNumber={order.number} isSuperseded={isSuperseded} />
    </>
  );
}

/** The results of a posted `order`, as sections of a scrolling Screen. */
export default function OrderResults({ order, onExport }) {
  // The key selects the new revision when an amendment arrives.
  return (
    <RevisionResults key={`${order.id}/${order.revision}`} order={order} onExport={onExport} />
  );
}
