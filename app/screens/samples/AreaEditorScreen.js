import AreaDetails from "../../../components/areas/AreaDetails";
import AreaForm from "../../../components/areas/AreaForm";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import UnreadableDraftScreen from "../../../components/ui/UnreadableDraftScreen";
import { useChildDrafts } from "../../../hooks/useChildDrafts";
import { useHomogeneousAreas } from "../../../hooks/useHomogeneousAreas";
import { useInspection } from "../../../hooks/useInspections";

export default function AreaEditorScreen({ route }) {
  const { inspectionId, homogeneousAreaId } = route.params;
  const {
    inspection,
    siteName,
    isOwner,
    isLoading: isLoadingInspection,
  } = useInspection(inspectionId);
  const { areas } = useHomogeneousAreas(inspectionId);
  const childDrafts = useChildDrafts("homogeneousAreas", inspectionId);
  const isLoading = isLoadingInspection || childDrafts.isLoading;
  const area = areas.find((row) => row.id === homogeneousAreaId);
  const isNewArea = !homogeneousAreaId && isOwner;

  if (isLoading || !inspection || !(area || isNewArea)) {
    return <RecordFallbackScreen noun="area" isLoading={isLoading} />;
  }
  if (!isOwner) {
    return <AreaDetails inspection={inspection} siteName={siteName} area={area} />;
  }
  if (childDrafts.unreadableKey) {
    return <UnreadableDraftScreen title="Area" draftKey={childDrafts.unreadableKey} />;
  }
  return (
    <AreaForm
      key={`${inspectionId}/${homogeneousAreaId}`}
      inspectionId={inspectionId}
      siteName={siteName}
      storedArea={area}
      areas={areas}
      childDrafts={childDrafts}
    />
  );
}
