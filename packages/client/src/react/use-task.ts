import { messageOf } from '@shootday/core';
import { useCallback, useState } from 'react';

export interface Task {
  busy: boolean;
  /** Why the last run failed, in words for the person. */
  error?: string;
  run(work: () => unknown): Promise<void>;
}

/** The state of something that a person starts and waits for. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false });
  const run = useCallback(async (work: () => unknown) => {
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: messageOf(error) });
    }
  }, []);
  return { ...state, run };
}
