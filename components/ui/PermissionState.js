import { useServices } from "../../context/ServicesContext";
import EmptyState from "./EmptyState";

/** Explains a denied permission and links to the system settings. */
export default function PermissionState({ icon, title, message }) {
  const { system } = useServices();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title}
      message={message}
      actionTitle="Open settings"
      onAction={system.openSettings}
    />
  );
}
