import { useInspectionActions } from "../../hooks/useInspections";
import { formatDate } from "../../utils/format";
import OwnerOnlyBanner from "../inspections/OwnerOnlyBanner";
import Banner from "../ui/Banner";

export default function ReadOnlyFormBanner({ inspection, isOwner }) {
  const { reopenInspection } = useInspectionActions();

  if (!isOwner) {
    return <OwnerOnlyBanner inspection={inspection} subject="this inspection" />;
  }
  return (
    <Banner
      tone="success"
      title={`Completed ${formatDate(inspection.completedAt)}`}
      message="The form is locked. You can still add samples, photos and orders."
      actionTitle="Reopen"
      onAction={() => reopenInspection(inspection.id)}
    />
  );
}
