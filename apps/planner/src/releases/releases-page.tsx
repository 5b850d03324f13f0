import type { ReactNode } from 'react';

export function ReleasesPage(): ReactNode {
  return null;
}
