import type { ReactNode } from 'react';

export function ShotsScreen(): ReactNode {
  return null;
}
