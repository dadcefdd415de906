import { useCaptureQueue } from "../../context/CaptureQueueContext";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { formatCount } from "../../utils/format";
import Banner from "../ui/Banner";

export default function FailedCapturesBanner({ captures }) {
  const { discardCapture } = useCaptureQueue();
  const countText = formatCount(captures.length, "photo");

  const handleDiscard = useConfirmedAction({
    title: `Discard ${countText}?`,
    message: "A photo without its stamp exists only on this phone. This can't be undone.",
    confirmTitle: "Discard",
    isDestructive: true,
    onConfirm: () => Promise.all(captures.map((capture) => discardCapture(capture.id))),
  });

  return (
    <Banner
      tone="danger"
      message={`${countText} couldn't be stamped and won't upload until you retry.`}
      actionTitle="Discard"
      onAction={handleDiscard}
    />
  );
}
