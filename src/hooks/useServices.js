import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<import('../services/phoneServices.js').createPhoneServices>} */
export function useServices() {
  return use(ServicesContext);
}
