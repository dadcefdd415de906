import { useServices } from "../../context/ServicesContext";
import { buildSampleValues, parseSampleValues } from "../../domain/samples/sampleForm";
import { useChildDrafts } from "../../hooks/useChildDrafts";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useHomogeneousAreas } from "../../hooks/useHomogeneousAreas";
import { findRowDifferences } from "../sync/rowDifferences";
import Banner from "../ui/Banner";
import DetailCard from "../ui/DetailCard";
import SectionHeader from "../ui/SectionHeader";

function describeChanges({ sample, draft, areas, decimalSeparator }) {
  const storedValues = buildSampleValues(sample, decimalSeparator);
  const differences = findRowDifferences({
    table: "samples",
    currentRow: parseSampleValues(storedValues, decimalSeparator),
    replacedRow: parseSampleValues({ ...storedValues, ...draft }, decimalSeparator),
    areas,
  });
  return Object.fromEntries(
    differences.map(({ label, replacedText }) => [label, replacedText ?? "Empty"]),
  );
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
  return (
    <>
      <SectionHeader title="Not in the order" />
      <DetailCard valuesByLabel={describeChanges({ sample, draft, areas, decimalSeparator })}>
        <Banner
          tone="info"
          icon="create-outline"
          message="You hadn't saved this when the sample was ordered. Tell the lab, or cancel the order to save it."
          actionTitle="Discard"
          onAction={handleDiscard}
        />
      </DetailCard>
      <SectionHeader title="As ordered" />
    </>
  );
}
