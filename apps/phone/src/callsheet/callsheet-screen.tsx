import type { ReactNode } from 'react';

export function CallsheetScreen(): ReactNode {
  return null;
}
