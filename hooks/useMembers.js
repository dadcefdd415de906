import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { useMemo } from "react";

import { useServices } from "../context/ServicesContext";
import { useCallAfterLabSync } from "./useLabs";
import { useRow, useRows } from "./useRows";

/** Returns the organization's members sorted by name. Only an admin's device has the others. */
export function useMembers() {
  const { rows, isLoading } = useRows("members");
  const [activeMembers, deactivatedMembers] = useMemo(() => {
    const sortedMembers = sortBy(rows, (member) => member.displayName.toLowerCase());
    return partition(sortedMembers, "isActive");
  }, [rows]);
  return { activeMembers, deactivatedMembers, isLoading };
}

export function useMember(memberId) {
  const { row: member, isLoading } = useRow("members", memberId);
  return { member, isLoading };
}

/** These need a connection. The changed row then arrives through sync. */
export function useOrganizationActions() {
  const { callFunction } = useServices();
  const callAfterLabSync = useCallAfterLabSync();
  return {
    updateMember: ({ id, role, labId, isActive }) =>
      callAfterLabSync("updateMember", { memberId: id, role, labId, isActive }),
    updateOrganization: (values) => callFunction("updateOrganization", values),
  };
}
