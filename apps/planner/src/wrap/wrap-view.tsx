import type { ReactNode } from 'react';

export function WrapView(): ReactNode {
  return null;
}
