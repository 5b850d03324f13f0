import { Alert, Button, Stack } from '@mantine/core';
import { COMMON_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useLocation } from 'wouter';

function Fault({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Alert m="lg" color="red" title="This page could not be shown. Your changes are safe.">
      <Stack align="start">
        {String(error)}
        <Button onClick={resetErrorBoundary}>{COMMON_TEXT.tryAgain}</Button>
      </Stack>
    </Alert>
  );
}

/** A fault in here would otherwise blank the whole planner. */
export function ContainFaults({ children }: { children: ReactNode }): ReactNode {
  const [location] = useLocation();
  return (
    <ErrorBoundary FallbackComponent={Fault} resetKeys={[location]}>
      {children}
    </ErrorBoundary>
  );
}
