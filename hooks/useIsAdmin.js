import { useSession } from "../context/SessionContext";
import { ADMIN_ROLES } from "../domain/roles";

export function useIsAdmin() {
  return ADMIN_ROLES.includes(useSession().member.role);
}
