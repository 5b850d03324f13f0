import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';

/** Why something failed. Without a message it takes no room. */
export function Problem({ children }: { children: string | undefined }): ReactNode {
  return children && <Alert color="red">{children}</Alert>;
}
