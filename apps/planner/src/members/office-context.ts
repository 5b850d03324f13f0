import type { Office } from '@shootday/core';
import { createContext, use } from 'react';

export const OfficeContext = createContext<Office | undefined>(undefined);

/** The workspace's records, which every page within the shell has. */
export function useLoadedOffice(): Office {
  const office = use(OfficeContext);
  if (!office) throw new Error('useLoadedOffice is for pages within the shell.');
  return office;
}
