import { Keyboard } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { isPumpRunning } from "../../domain/samples/measurements";
import FieldRow from "../form/FieldRow";
import NumberField from "../form/NumberField";
import TimeField from "../form/TimeField";
import Button from "../ui/Button";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import FlowDriftRow from "./FlowDriftRow";
import PumpReminderNote from "./PumpReminderNote";
import PumpResults from "./PumpResults";

const RUN_FIELD_NAMES = ["flowLpm", "targetVolumeL", "startAt", "stopAt"];

/** `sample` is the parsed form of `form.values`. */
export default function PumpFields({ form, sample, inspection }) {
  const { getTime, haptics } = useServices();
  const { values, getField } = form;
  const isSaved = !RUN_FIELD_NAMES.some((name) => name in form.unsavedValues);
  const hasPostCalibration = Boolean(values.stopAt || values.postCalibrationFlowLpm);

  // Saving at once puts the timer on Home and sets the reminder, even if the editor stays open.
  function recordCurrentTime(fieldName) {
    haptics.notifySelection();
    Keyboard.dismiss();
    return form.saveChanges({ [fieldName]: new Date(getTime()).toISOString() });
  }

  return (
    <>
      <SectionHeader title="Pump" />
      <Card>
        <FieldRow>
          <NumberField label="Flow rate" unit="L/min" isRequired {...getField("flowLpm")} />
          <NumberField label="Target volume" unit="L" {...getField("targetVolumeL")} />
        </FieldRow>
        {!values.startAt && (
          <Button
            variant="secondary"
            title="Start now"
            icon="play"
            onPress={() => recordCurrentTime("startAt")}
          />
        )}
        <FieldRow>
          <TimeField label="Start" isRequired {...getField("startAt")} />
          <TimeField label="Stop" {...getField("stopAt")} />
        </FieldRow>
        <PumpResults sample={sample} inspection={inspection} isSaved={isSaved} />
        {/* Stop is apart from Start, so that a second tap cannot end the run. */}
        {isPumpRunning(sample) && (
          <Button
            variant="secondary"
            title="Stop now"
            icon="stop"
            onPress={() => recordCurrentTime("stopAt")}
          />
        )}
        {hasPostCalibration && (
          <NumberField
            label="Post-calibration flow"
            unit="L/min"
            hint="The volume then uses the mean of both flow rates."
            {...getField("postCalibrationFlowLpm")}
          />
        )}
        <FlowDriftRow sample={sample} />
        {isPumpRunning(sample) && <PumpReminderNote sample={sample} isSaved={isSaved} />}
      </Card>
    </>
  );
}
