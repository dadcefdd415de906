import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { Provider as StoreProvider } from "react-redux";

import { createSession } from "../sync/session";
import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";
import { createAccountStore } from "./store/accountStore";

/** Provides the session and, while an account is open, that account's Redux store. */
export default function SessionProvider({ children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { account } = state;
  const store = useMemo(() => account && createAccountStore(account), [account]);
  const value = useMemo(() => ({ ...state, ...session.actions }), [state, session]);

  useEffect(() => {
    const stopSession = session.startSession();
    return () => {
      stopSession();
    };
  }, [session]);

  return (
    <SessionContext value={value}>
      {store ? <StoreProvider store={store}>{children}</StoreProvider> : children}
    </SessionContext>
  );
}
