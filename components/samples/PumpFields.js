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

/** `sample` is the parsed form of `form.values`. */
export default function PumpFields({ form, sample, specialty }) {
  const { getTime, haptics } = useServices();
  const { values, getField } = form;
  const hasPostCalibration = Boolean(values.stopAt || values.postCalibrationFlowLpm);

  function recordCurrentTime() {
    haptics.notifySelection();
    Keyboard.dismiss();
    form.setValue(values.startAt ? "stopAt" : "startAt", new Date(getTime()).toISOString());
  }

  return (
    <>
      <SectionHeader title="Pump" />
      <Card>
        <FieldRow>
          <NumberField label="Flow rate" unit="L/min" isRequired {...getField("flowLpm")} />
          <NumberField label="Target volume" unit="L" {...getField("targetVolumeL")} />
        </FieldRow>
        {!values.stopAt && (
          <Button
            variant="secondary"
            title={values.startAt ? "Stop now" : "Start now"}
            icon={values.startAt ? "stop" : "play"}
            onPress={recordCurrentTime}
          />
        )}
        <FieldRow>
          <TimeField label="Start" isRequired {...getField("startAt")} />
          <TimeField label="Stop" {...getField("stopAt")} />
        </FieldRow>
        <PumpResults sample={sample} specialty={specialty} />
        {hasPostCalibration && (
          <NumberField
            label="Post-calibration flow"
            unit="L/min"
            hint="The volume then uses the mean of both flow rates."
            {...getField("postCalibrationFlowLpm")}
          />
        )}
        <FlowDriftRow sample={sample} />
        {isPumpRunning(sample) && sample.targetVolumeL > 0 && <PumpReminderNote sample={sample} />}
      </Card>
    </>
  );
}
