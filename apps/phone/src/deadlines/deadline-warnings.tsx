import type { ReactNode } from 'react';

export function DeadlineWarnings(): ReactNode {
  return null;
}
