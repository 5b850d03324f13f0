import { useEffect, useEffectEvent } from 'react';
import { useSearchParams } from 'wouter';

/** Does once what a link asks of a view, such as `?find=Mia`, and takes it out of the address. */
export function useLinkRequest(name: 'find' | 'import', onRequest: (value: string) => unknown): void {
  const [address, setAddress] = useSearchParams();
  const value = address.get(name);
  const take = useEffectEvent((asked: string) => {
    setAddress({}, { replace: true });
    onRequest(asked);
  });
  useEffect(() => {
    if (value !== null) take(value);
  }, [value]);
}
