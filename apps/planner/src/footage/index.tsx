import { Loader } from '@mantine/core';
import { lazy, type ReactNode, Suspense } from 'react';

const View = lazy(async () => ({ default: (await import('./footage-view')).FootageView }));

/** Fetched when it is first opened, since most visits to the planner never need it. */
export function LazyFootageView(): ReactNode {
  return (
    <Suspense fallback={<Loader size="sm" />}>
      <View />
    </Suspense>
  );
}
