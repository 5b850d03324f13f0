import type { ReactNode } from 'react';

export function DeadlinesView(): ReactNode {
  return null;
}
