import type { ReactNode } from 'react';

export function SigningScreen(): ReactNode {
  return null;
}
