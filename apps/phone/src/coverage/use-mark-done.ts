import { useAct } from '../sync/use-act';

const SETTLE_MS = 400;
let lastTap = Number.NEGATIVE_INFINITY;

/** The next card slides under the thumb, so the second half of a double tap must not tick that one off too. */
export function useMarkDone(): (id: string) => void {
  const act = useAct();
  return (id) => {
    if (performance.now() - lastTap < SETTLE_MS) return;
    lastTap = performance.now();
    void act('shot.finish', { id });
  };
}
