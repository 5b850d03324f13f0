import { z } from 'zod';
import { Id, Instant, Name } from '../records/fields';
import { projectScope, WORKSPACE } from '../records/scopes';

/** What to do, and on which shoot or project. Workspace actions name none. */
export const Step = z.object({
  type: Name,
  shootId: Id.optional(),
  projectId: Id.optional(),
  args: z.record(z.string(), z.unknown()).default({}),
});
export type Step = z.infer<typeof Step>;

/** An action as it travels: the device makes its id and says when it happened. */
export const Envelope = Step.extend({ id: Id, at: Instant });
export type Envelope = z.infer<typeof Envelope>;

/** The scope whose pull shows that an action has been applied. */
export function scopeOf({ shootId, projectId }: Pick<Step, 'shootId' | 'projectId'>): string {
  return shootId ?? (projectId ? projectScope(projectId) : WORKSPACE);
}
