import {
  AREA_CONDITION_LABELS,
  formatAreaQuantity,
  MATERIAL_CLASS_LABELS,
} from "../../domain/homogeneousAreas";
import OwnerOnlyBanner from "../inspections/OwnerOnlyBanner";
import DetailCard from "../ui/DetailCard";
import Screen from "../ui/Screen";
import MinimumSamplesRow from "./MinimumSamplesRow";

function describeArea(area) {
  return {
    Code: area.code,
    Description: area.description,
    Class: MATERIAL_CLASS_LABELS[area.materialClass],
    Friable: area.isFriable ? "Yes" : "No",
    Quantity: formatAreaQuantity(area),
    "Assumed asbestos": area.isAssumed ? "Yes" : "No",
    Condition: AREA_CONDITION_LABELS[area.condition],
    Locations: area.locations,
  };
}

/** The read-only view of a colleague's homogeneous area. */
export default function AreaDetails({ inspection, siteName, area }) {
  return (
    <Screen title={area.description} subtitle={siteName} headerBadge={null}>
      <OwnerOnlyBanner inspection={inspection} subject="this area" />
      <DetailCard valuesByLabel={describeArea(area)}>
        <MinimumSamplesRow area={area} />
      </DetailCard>
    </Screen>
  );
}
