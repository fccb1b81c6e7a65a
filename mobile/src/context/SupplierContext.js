import { createContext, useContext } from 'react';

export const SupplierContext = createContext(null);

/** The reply of `GET /config` with a current `today`, plus the formatters that SupplierProvider adds. */
export function useSupplier() {
  return useContext(SupplierContext);
}
