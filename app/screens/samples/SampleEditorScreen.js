import SampleDetails from "../../../components/samples/SampleDetails";
import SampleForm from "../../../components/samples/SampleForm";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import UnreadableDraftScreen from "../../../components/ui/UnreadableDraftScreen";
import { isSampleOrdered } from "../../../domain/samples/types";
import { useChildDrafts } from "../../../hooks/useChildDrafts";
import { useHomogeneousAreas } from "../../../hooks/useHomogeneousAreas";
import { useInspection } from "../../../hooks/useInspections";
import { useSamples } from "../../../hooks/useSamples";

export default function SampleEditorScreen({ route }) {
  const { inspectionId, sampleId, homogeneousAreaId } = route.params;
  const {
    inspection,
    siteName,
    isOwner,
    isLoading: isLoadingInspection,
  } = useInspection(inspectionId);
  const { samples } = useSamples(inspectionId);
  const { areas, isLoading: isLoadingAreas } = useHomogeneousAreas(inspectionId);
  const childDrafts = useChildDrafts("samples", inspectionId);
  const isLoading = isLoadingInspection || isLoadingAreas || childDrafts.isLoading;
  const sample = samples.find((row) => row.id === sampleId);
  const isNewSample = !sampleId && isOwner;

  if (isLoading || !inspection || !(sample || isNewSample)) {
    return <RecordFallbackScreen noun="sample" isLoading={isLoading} />;
  }
  if (sample && (!isOwner || isSampleOrdered(sample))) {
    return (
      <SampleDetails
        inspection={inspection}
        siteName={siteName}
        isOwner={isOwner}
        sample={sample}
        area={areas.find((area) => area.id === sample.homogeneousAreaId)}
      />
    );
  }
  if (childDrafts.unreadableKey) {
    return <UnreadableDraftScreen title="Sample" draftKey={childDrafts.unreadableKey} />;
  }
  return (
    <SampleForm
      key={`${inspectionId}/${sampleId}`}
      inspection={inspection}
      siteName={siteName}
      storedSample={sample}
      samples={samples}
      areas={areas}
      requestedArea={areas.find((area) => area.id === homogeneousAreaId)}
      childDrafts={childDrafts}
    />
  );
}
