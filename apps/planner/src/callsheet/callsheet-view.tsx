import type { ReactNode } from 'react';

export function CallsheetView(): ReactNode {
  return null;
}
