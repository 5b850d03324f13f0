import type { ReactNode } from 'react';

export function ReleasesView(): ReactNode {
  return null;
}
