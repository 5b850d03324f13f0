import { useEffect, useState } from 'react';

const QUIET_MS = 600;

/** Turns true a moment after mounting. Most waits end sooner, and words about them would only flash. */
export function useIsSlow(): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, QUIET_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return slow;
}
