import { useEffect, useState } from 'react';
import { useClient, useLive, useWorkspace } from '../react/hooks';

/** The day's phones that have replied STOP, on this shoot or any other. Nothing, until the server has said. */
export function useStoppedPhones(shootId: string): string[] | undefined {
  const client = useClient();
  const offline = useLive(({ connection }) => connection === 'offline');
  const textProvider = useWorkspace()?.settings.textProvider;
  const [phones, setPhones] = useState<string[]>();
  useEffect(() => {
    if (offline || !textProvider) return;
    void client
      .flush()
      .then(() => client.api.get<{ phones: string[] }>(`shoots/${shootId}/stopped-texts`))
      // The server holds such a text back all the same.
      .catch(() => undefined)
      .then((reply) => setPhones(reply?.phones));
  }, [client, shootId, offline, textProvider]);
  return phones;
}
