import { useDocumentVisibility } from '@mantine/hooks';
import { useClient } from '@shootday/client/react';
import { messageOf } from '@shootday/core';
import { useCallback, useEffect, useRef, useState } from 'react';

interface Reply<Answer> {
  answer?: Answer;
  error?: string;
  /** The path that the answer is to. */
  to?: string;
}

/**
 * What a route answers, for what devices do not hold. The last answer stays on screen until the next has come.
 * With `freshFor`, it asks again that many milliseconds after each reply, while the page is in view.
 */
export function useAnswer<Answer>(path: string | undefined, freshFor?: number): Reply<Answer> & { askAgain(): void } {
  const { api } = useClient();
  const [reply, setReply] = useState<Reply<Answer>>();
  const latest = useRef<unknown>(undefined);
  const askAgain = useCallback(() => {
    const asked = path ? api.get<Answer>(path) : Promise.resolve(undefined);
    latest.current = asked;
    asked.then(
      (answer) => latest.current === asked && setReply({ to: path, answer }),
      (error) =>
        latest.current === asked && setReply((last) => ({ ...(last?.to === path && last), error: messageOf(error) })),
    );
  }, [api, path]);
  useEffect(askAgain, [askAgain]);

  const inView = useDocumentVisibility() === 'visible';
  useEffect(() => {
    if (!reply || !freshFor || !inView) return;
    const timer = setTimeout(askAgain, freshFor);
    return () => clearTimeout(timer);
  }, [reply, freshFor, inView, askAgain]);
  return { ...reply, askAgain };
}
