import { createContext, useContext } from "react";

export const SessionContext = createContext(null);

/**
 * Returns the session's state and actions. `status` is loading, failed, signed_out,
 * needs_membership, deactivated or ready; `user` is `{ uid, email }`.
 */
export function useSession() {
  return useContext(SessionContext);
}
