import { createContext, useContext } from "react";

export const RuntimeContext = createContext(null);

/** Returns the object made by createRuntime: stores, actions and services. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
