import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the Firebase and device services that the entry point passed to `<App>`. */
export function useServices() {
  return useContext(ServicesContext);
}
