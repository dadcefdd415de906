import { useFeedback } from "../../context/FeedbackContext";
import { formatSampleQuantity } from "../../domain/samples/measurements";
import { useSampleActions } from "../../hooks/useSamples";
import { joinParts } from "../../utils/format";
import Button from "../ui/Button";

export default function StopPumpButton({ sample, variant }) {
  const { stopPump } = useSampleActions();
  const { showSuccess } = useFeedback();

  async function handleStop() {
    const stoppedSample = await stopPump(sample);
    showSuccess(joinParts(["Pump stopped", formatSampleQuantity(stoppedSample)]));
  }

  return (
    <Button
      title="Stop"
      label={`Stop pump ${sample.sampleCode}`}
      icon="stop"
      variant={variant}
      onPress={handleStop}
    />
  );
}
