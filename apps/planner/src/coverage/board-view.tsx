import type { ReactNode } from 'react';

export function BoardView(): ReactNode {
  return null;
}
