import { INSPECTING_ROLES } from "../../domain/roles";
import { useMembers } from "../../hooks/useMembers";
import SearchField from "../form/SearchField";

export default function LicenseHolderField(fieldProps) {
  const { activeMembers } = useMembers();
  const options = activeMembers
    .filter((member) => INSPECTING_ROLES.includes(member.role))
    .map((member) => ({ value: member.id, label: member.displayName, description: member.email }));
  return <SearchField label="Member" noun="members" options={options} {...fieldProps} />;
}
