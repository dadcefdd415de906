import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { useServices } from "../../context/ServicesContext";
import { INSPECTION_STATUS_LABELS } from "../../domain/inspections";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { useInspection } from "../../hooks/useInspections";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { formatRelativeDate, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

const STATUS_TONES = { draft: "neutral", completed: "success" };

/** In a site's history the row leads with the specialty. `isBrief` omits the number and inspector. */
function InspectionRow({ inspection, isSiteHistory = false, isBrief = false }) {
  const navigation = useNavigation();
  const { getTime } = useServices();
  const { siteName, isOwner } = useInspection(inspection.id);
  const { id: inspectionId, specialty, status } = inspection;
  const specialtyLabel = SPECIALTY_LABELS[specialty];
  const dateLabel = formatRelativeDate(inspection.date, getTime());

  return (
    <ListRow
      icon={SPECIALTY_ICONS[specialty]}
      tone={specialty}
      title={isSiteHistory ? specialtyLabel : siteName}
      subtitle={joinParts([!isSiteHistory && specialtyLabel, dateLabel])}
      chip={<Chip label={INSPECTION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate("Inspection", { inspectionId })}
    >
      {!isBrief && (
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {joinParts([inspection.number, !isOwner && inspection.inspectorName])}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(InspectionRow);
