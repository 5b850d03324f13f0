import { z } from 'zod';

/** The extensions that came once the work was past its time. Each counts from its own moment, whichever others are undone. */
export const LateExtensions = z.array(
  z.object({
    minutes: z.int(),
    /** How far over the work would have been then, with none of these. */
    overSeconds: z.int(),
  }),
);
export type LateExtensions = z.infer<typeof LateExtensions>;

/** The overrun that does not count against the work's length. */
export function excusedSeconds(extensions: LateExtensions = []): number {
  let [excused, added] = [0, 0];
  for (const { minutes, overSeconds } of extensions) {
    excused = Math.max(excused, overSeconds - added);
    added += minutes * 60;
  }
  return excused;
}
