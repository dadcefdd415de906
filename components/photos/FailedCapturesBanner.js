import { useCaptureQueue } from "../../context/CaptureQueueContext";
import { useFeedback } from "../../context/FeedbackContext";
import { formatCount } from "../../utils/format";
import Banner from "../ui/Banner";

export default function FailedCapturesBanner({ captures }) {
  const { discardCapture } = useCaptureQueue();
  const { confirmAction } = useFeedback();
  const countText = formatCount(captures.length, "photo");

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: `Discard ${countText}?`,
      message: "A photo without its stamp exists only on this phone. This can't be undone.",
      confirmTitle: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(captures.map((capture) => discardCapture(capture.id)));
    }
  }

  return (
    <Banner
      tone="danger"
      message={`${countText} couldn't be stamped and won't upload until you retry.`}
      actionTitle="Discard"
      onAction={handleDiscard}
    />
  );
}
