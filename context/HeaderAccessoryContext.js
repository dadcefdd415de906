import { createContext } from "react";

/** The element that ends a screen's header by default: the sync badge, once signed in. */
export const HeaderAccessoryContext = createContext(null);
