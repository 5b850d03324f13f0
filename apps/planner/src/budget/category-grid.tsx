import type { ReactNode } from 'react';

export function CategoryGrid(): ReactNode {
  return null;
}
