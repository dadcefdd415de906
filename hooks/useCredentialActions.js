import { useServices } from "../context/ServicesContext";

/** These need a connection and do not change the session. */
export function useCredentialActions() {
  const { auth, callFunction } = useServices();

  return {
    createSignInCode: () => callFunction("createSignInCode"),
    sendPasswordReset: (email) => auth.sendPasswordReset(email),
  };
}
