import type { ReactNode } from 'react';

export function ReleasesScreen(): ReactNode {
  return null;
}
