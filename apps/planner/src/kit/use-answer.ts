import { useClient } from '@shootday/client/react';
import { messageOf } from '@shootday/core';
import { useCallback, useEffect, useRef, useState } from 'react';

/** What a route answers, for what devices do not hold. The last answer stays on screen until the next has come. */
export function useAnswer<Answer>(path: string | undefined): { answer?: Answer; error?: string; askAgain(): void } {
  const { api } = useClient();
  const [state, setState] = useState<{ answer?: Answer; error?: string }>({});
  const latest = useRef<unknown>(undefined);
  const askAgain = useCallback(() => {
    const asked = path ? api.get<Answer>(path) : Promise.resolve(undefined);
    latest.current = asked;
    asked.then(
      (answer) => latest.current === asked && setState({ answer }),
      (error) => latest.current === asked && setState({ error: messageOf(error) }),
    );
  }, [api, path]);
  useEffect(askAgain, [askAgain]);
  return { ...state, askAgain };
}
