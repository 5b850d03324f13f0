import type { HandText } from '@shootday/core';
import { useEffect, useState } from 'react';
import { useClient, useLive } from '../react/hooks';

// A newer text on the same record may have a new link, as it does after a corrected number.
const keyOf = ({ done }: HandText): string => JSON.stringify(done);

/** The first text's short link. All are fetched ahead, since a browser opens another app only straight after a tap. */
export function useTextLinks(shootId: string, texts: readonly HandText[]): { url?: string; loading: boolean } {
  const client = useClient();
  const offline = useLive(({ connection }) => connection === 'offline');
  const [urls, setUrls] = useState<Record<string, string | undefined>>({});
  const [tried, setTried] = useState<string>();
  const keys = texts.map(keyOf);
  const missing = offline ? undefined : keys.find((key) => !urls[key]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: `texts` is new at each render, and matters only if one lacks its link
  useEffect(() => {
    if (!missing) return;
    void client
      .flush()
      .then(() => client.api.get<{ urls: Record<string, string> }>(`shoots/${shootId}/text-links`))
      .then((reply) => Object.fromEntries(texts.map((text) => [keyOf(text), reply.urls[text.id]])))
      .then((fetched) => setUrls((known) => ({ ...known, ...fetched })))
      // Most texts can go without their link.
      .catch(() => undefined)
      .then(() => setTried(missing));
  }, [client, shootId, missing]);
  return { url: urls[keys[0] ?? ''], loading: missing !== undefined && missing === keys[0] && missing !== tried };
}
