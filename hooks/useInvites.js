import { useCallback } from "react";

import { useServices } from "../context/ServicesContext";
import { useCallAfterLabSync } from "./useLabs";
import { useFocusQuery } from "./useQuery";

/** Returns the open invites. They are not synced, so they are listed only while online. */
export function useInvites() {
  const { callFunction } = useServices();
  const listInvites = useCallback(() => callFunction("listInvites"), [callFunction]);
  const { value, error, reloadValue } = useFocusQuery(listInvites);
  return { invites: value?.invites ?? [], error, reloadInvites: reloadValue };
}

export function useInviteActions() {
  const { callFunction } = useServices();
  const callAfterLabSync = useCallAfterLabSync();
  return {
    createInvite: (values) => callAfterLabSync("createInvite", values),
    revokeInvite: (inviteId) => callFunction("revokeInvite", { inviteId }),
  };
}
