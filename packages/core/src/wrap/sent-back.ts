import { z } from 'zod';
import { oneOf } from '../records/fields';

/** What the server had answered to an action, which a device sends back after a restore. */
export const SentBack = z.object({ status: oneOf(['applied', 'held']), version: z.int().optional() });
export type SentBack = z.infer<typeof SentBack>;
