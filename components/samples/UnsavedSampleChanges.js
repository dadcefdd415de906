import isEmpty from "lodash/isEmpty";

import { useServices } from "../../context/ServicesContext";
import { buildSampleValues, parseSampleValues } from "../../domain/samples/sampleForm";
import { useChildDrafts } from "../../hooks/useChildDrafts";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useHomogeneousAreas } from "../../hooks/useHomogeneousAreas";
import { findRowDifferences } from "../sync/rowDifferences";
import Banner from "../ui/Banner";
import DetailCard from "../ui/DetailCard";
import SectionHeader from "../ui/SectionHeader";

const NUMBER_FIELD_LABELS = {
  flowLpm: "Flow rate",
  postCalibrationFlowLpm: "Post-calibration flow",
  targetVolumeL: "Target volume",
  length: "Length",
  width: "Width",
};

/** Returns `{ label: displayText }` for each field that `draft` changes. */
function describeChanges({ sample, draft, areas, decimalSeparator }) {
  const storedValues = buildSampleValues(sample, decimalSeparator);
  const editedSample = parseSampleValues({ ...storedValues, ...draft }, decimalSeparator);
  const differences = findRowDifferences({
    table: "samples",
    currentRow: parseSampleValues(storedValues, decimalSeparator),
    replacedRow: editedSample,
    areas,
  });
  const unparsedFields = Object.keys(NUMBER_FIELD_LABELS).filter(
    (name) => draft[name] && editedSample[name] === null,
  );
  return Object.fromEntries([
    ...differences.map(({ label, replacedText }) => [label, replacedText ?? "Empty"]),
    ...unparsedFields.map((name) => [NUMBER_FIELD_LABELS[name], draft[name]]),
  ]);
}

/** Shows this device's draft of a `sample` that another device has ordered. */
export default function UnsavedSampleChanges({ sample }) {
  const { decimalSeparator } = useServices();
  const { areas } = useHomogeneousAreas(sample.inspectionId);
  const { drafts, setRowDraft } = useChildDrafts("samples", sample.inspectionId);
  const draft = drafts[sample.id];
  const handleDiscard = useConfirmedAction({
    title: "Discard these changes?",
    message: `${sample.sampleCode} stays as it was ordered.`,
    confirmTitle: "Discard changes",
    isDestructive: true,
    onConfirm: () => setRowDraft(sample.id, null),
  });

  if (!draft) {
    return null;
  }
  const changes = describeChanges({ sample, draft, areas, decimalSeparator });
  const bannerProps = {
    tone: "info",
    icon: "create-outline",
    actionTitle: "Discard",
    onAction: handleDiscard,
  };
  if (isEmpty(changes)) {
    return <Banner {...bannerProps} message="The order already has your unsaved changes." />;
  }
  return (
    <>
      <SectionHeader title="Not in the order" />
      <DetailCard valuesByLabel={changes}>
        <Banner
          {...bannerProps}
          message="This wasn't saved when the sample was ordered. Tell the lab if it affects the analysis."
        />
      </DetailCard>
      <SectionHeader title="As ordered" />
    </>
  );
}
