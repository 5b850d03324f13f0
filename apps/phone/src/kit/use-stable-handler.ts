import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and calls the latest one given, so that a new closure alone redraws nothing. */
export function useStableHandler<Args extends unknown[]>(
  handler: ((...args: Args) => unknown) | undefined,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => void latest.current?.(...args), []);
}
