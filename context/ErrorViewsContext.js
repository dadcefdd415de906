import { createContext } from "react";

/** The mounted error messages inside the nearest scroll view, as a Set of native views. */
export const ErrorViewsContext = createContext(new Set());
