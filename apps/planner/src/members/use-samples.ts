import { useClient, useServerInfo, useShoots, useTask } from '@shootday/client/react';

interface Samples
  extends Record<'offered' | 'present' | 'busy', boolean>,
    Record<'add' | 'remove', () => Promise<void>> {
  error?: string;
}

export function useSamples(): Samples {
  const client = useClient();
  const { busy, error, run } = useTask();
  const ask = (method: 'post' | 'delete'): Promise<void> =>
    run(() => client.api[method]('samples').then(() => client.refresh()));
  return {
    offered: Boolean(useServerInfo(location.origin)?.samples),
    present: useShoots().some(({ sample }) => sample),
    busy,
    error,
    add: () => ask('post'),
    remove: () => ask('delete'),
  };
}
