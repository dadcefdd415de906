import InspectionMenu from "../../../components/inspections/InspectionMenu";
import SyncBadge from "../../../components/sync/SyncBadge";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import ScreenHeader from "../../../components/ui/ScreenHeader";
import { SPECIALTY_LABELS } from "../../../domain/specialties";
import { useInspection } from "../../../hooks/useInspections";
import { joinParts } from "../../../utils/format";
import InspectionTabs from "./InspectionTabs";

export default function InspectionScreen({ route }) {
  const { inspectionId } = route.params;
  const { inspection, siteName, isLoading } = useInspection(inspectionId);

  if (!inspection) {
    return <RecordFallbackScreen noun="inspection" isLoading={isLoading} />;
  }
  return (
    <>
      <ScreenHeader
        title={siteName}
        subtitle={joinParts([SPECIALTY_LABELS[inspection.specialty], inspection.number])}
        badge={<SyncBadge isCompact />}
        action={<InspectionMenu inspection={inspection} />}
      />
      <InspectionTabs key={inspectionId} inspectionId={inspectionId} />
    </>
  );
}
