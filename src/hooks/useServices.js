import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ adapters, api }`, as passed to App by the entry point. */
export function useServices() {
  return useContext(ServicesContext);
}
