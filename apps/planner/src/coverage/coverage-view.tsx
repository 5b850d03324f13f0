import type { ReactNode } from 'react';

export function CoverageView(): ReactNode {
  return null;
}
