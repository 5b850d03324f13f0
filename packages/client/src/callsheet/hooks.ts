import { type CallsheetSend, messageOf } from '@shootday/core';
import { useEffect, useState } from 'react';
import { useClient } from '../react/hooks';
import { callLink } from './call-link';

/** Fetched ahead of the tap, because a browser lets a page share or copy only straight after one. */
export function useCallLink(shootId: string, send: CallsheetSend | undefined): { url?: string; problem?: string } {
  const client = useClient();
  const [link, setLink] = useState<{ url?: string; problem?: string }>({});
  const { bookingId, generation } = send ?? {};
  useEffect(() => {
    if (!bookingId || generation === undefined) return;
    let wanted = true;
    callLink(client, shootId, bookingId).then(
      (url) => wanted && setLink({ url }),
      (error) => wanted && setLink({ problem: messageOf(error) }),
    );
    return () => {
      wanted = false;
      setLink({});
    };
  }, [client, shootId, bookingId, generation]);
  return link;
}
