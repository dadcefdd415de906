import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { formatCoordinates } from "../../utils/format";
import FieldFrame from "../form/FieldFrame";
import PickerButton from "../form/PickerButton";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

const ERROR_MESSAGES_BY_REASON = {
  location_off: "Location is off on this phone. Turn it on and try again.",
  no_fix: "GPS unavailable. Step outside or near a window and try again.",
};

/** `onChange` receives `{ lat, lng }`, both null when the pin is cleared. */
export default function GpsPinField({ lat, lng, onChange }) {
  const { location, system } = useServices();
  const [failureReason, setFailureReason] = useState(null);
  const hasPin = lat !== null;

  async function readPosition() {
    setFailureReason(null);
    // Checked first, because iOS reports the permission as denied while Location is off.
    if (!(await location.isEnabled())) {
      setFailureReason("location_off");
      return;
    }
    if ((await location.requestPermission()) !== "granted") {
      setFailureReason("permission_denied");
      return;
    }
    const fix = await location.getCurrentFix();
    if (!fix) {
      setFailureReason("no_fix");
      return;
    }
    onChange({ lat: fix.lat, lng: fix.lng });
  }

  return (
    <FieldFrame
      label="GPS pin"
      hint="Sorts sites by distance and gives exact directions."
      error={ERROR_MESSAGES_BY_REASON[failureReason]}
    >
      {hasPin && (
        <PickerButton
          label="GPS pin"
          text={formatCoordinates({ lat, lng })}
          onClear={() => onChange({ lat: null, lng: null })}
        />
      )}
      <Button
        title={hasPin ? "Move pin to my location" : "Use my location"}
        icon="locate-outline"
        variant="secondary"
        isCompact
        onPress={readPosition}
      />
      {failureReason === "permission_denied" && (
        <Banner
          message="Location access is off. You can save the site without a pin."
          actionTitle="Open settings"
          onAction={system.openSettings}
        />
      )}
    </FieldFrame>
  );
}
