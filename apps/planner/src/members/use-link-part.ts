import { useHash } from '@mantine/hooks';

/** A value from after the # in the link that opened the page. */
export function useLinkPart(name: 'link' | 'email'): string | undefined {
  const [hash] = useHash({ getInitialValueInEffect: false });
  return new URLSearchParams(hash.slice(1)).get(name) ?? undefined;
}
