import { useEffect, useState } from 'react';
import { useClient, useLive } from '../react/hooks';

/** The short links for these records' texts. They are fetched ahead, since a browser opens another app only straight after a tap. */
export function useTextLinks(
  shootId: string,
  ids: readonly string[],
): { urls: Record<string, string>; loading: boolean } {
  const client = useClient();
  const offline = useLive(({ connection }) => connection === 'offline');
  const [urls, setUrls] = useState<Record<string, string>>({});
  const [tried, setTried] = useState<string>();
  const missing = offline ? undefined : ids.find((id) => !urls[id]);
  useEffect(() => {
    if (!missing) return;
    void client
      .flush()
      .then(() => client.api.get<{ urls: Record<string, string> }>(`shoots/${shootId}/text-links`))
      .then((reply) => setUrls((known) => ({ ...known, ...reply.urls })))
      // The text can go without its link.
      .catch(() => undefined)
      .then(() => setTried(missing));
  }, [client, shootId, missing]);
  return { urls, loading: missing !== undefined && missing === ids[0] && missing !== tried };
}
