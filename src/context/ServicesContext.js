import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../services').Services} What the entry point handed to App. */
export function useServices() {
  return useContext(ServicesContext);
}
