import type { ReactNode } from 'react';

export function BudgetView(): ReactNode {
  return null;
}
