import { useContext, useEffect, useId } from "react";

import { FeedbackStateContext } from "../../context/FeedbackContext";
import ConfirmDialog from "./ConfirmDialog";
import Toast from "./Toast";

/**
 * Renders the current toast and confirmation. A native modal covers everything outside it, so the
 * app's root and each open modal have a host, and only the most recently mounted one renders.
 */
export default function FeedbackHost() {
  const hostId = useId();
  const { toast, confirmation, activeHostId, registerHost } = useContext(FeedbackStateContext);

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (hostId !== activeHostId) {
    return null;
  }
  return (
    <>
      {toast && <Toast tone={toast.tone} message={toast.message} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
