import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";
import { usePermission } from "../../hooks/usePermission";
import Banner from "../ui/Banner";

/** Offers to turn push notifications on. Renders nothing while they are permitted. */
export default function PushPermissionBanner() {
  const { notifications, system } = useServices();
  const { updatePushToken } = useSession();
  const systemPermission = usePermission(notifications);
  // The system prompt does not always cause the foreground event that refreshes `systemPermission`.
  const [promptAnswer, setPromptAnswer] = useState("undetermined");
  const permission = systemPermission === "undetermined" ? promptAnswer : systemPermission;

  async function handleTurnOn() {
    setPromptAnswer(await notifications.requestPermission());
    await updatePushToken();
  }

  if (permission === "undetermined") {
    return (
      <Banner
        tone="info"
        icon="notifications-outline"
        message="Get notified when a lab receives your samples or posts results."
        actionTitle="Turn on"
        onAction={handleTurnOn}
      />
    );
  }
  if (permission === "denied") {
    return (
      <Banner
        icon="notifications-off-outline"
        message="Notifications are off. Updates still appear here."
        actionTitle="Open settings"
        onAction={system.openSettings}
      />
    );
  }
  return null;
}
