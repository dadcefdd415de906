import { useServices } from "../../context/ServicesContext";
import { formatAccuracy, getUsableFix } from "../../domain/watermark";
import { useNow } from "../../hooks/useNow";
import Chip from "../ui/Chip";

const MAX_GOOD_ACCURACY_METERS = 30;

export default function GpsChip({ fix, isLocationDenied }) {
  const { system } = useServices();
  const usableFix = getUsableFix(fix, useNow(1000));

  if (isLocationDenied) {
    return (
      <Chip
        tone="warning"
        icon="location-outline"
        label="Allow GPS"
        aria-label="Allow GPS in settings"
        onPress={system.openSettings}
      />
    );
  }
  if (!usableFix) {
    return <Chip tone="warning" icon="location-outline" label="No GPS" />;
  }
  const tone = usableFix.accuracyMeters > MAX_GOOD_ACCURACY_METERS ? "warning" : "success";
  return <Chip tone={tone} icon="location" label={formatAccuracy(usableFix) ?? "GPS"} />;
}
