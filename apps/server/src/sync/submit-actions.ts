import { type ActionResult, Id, MAX_ACTIONS_PER_REQUEST } from '@shootday/core';
import { z } from 'zod';
import { signInAgain } from '../members/sessions';
import type { Caller } from '../services';

// Only the id is checked here. The rest is checked action by action, so that a bad one never blocks those behind it.
export const Actions = z.object({
  actions: z
    .array(
      z.object({
        id: Id,
        type: z.unknown().optional().describe('Such as shot.extend. See the action.* schemas.'),
        at: z.unknown().optional().describe('When it happened, as an ISO instant.'),
        shootId: z.unknown().optional().describe('The shoot’s id, for an action on a shoot.'),
        projectId: z.unknown().optional().describe('The project’s id, for an action on a project.'),
        args: z.unknown().optional(),
        sentBack: z.unknown().optional().describe('After a restore: the {status, version} that it first got.'),
      }),
    )
    .max(MAX_ACTIONS_PER_REQUEST, `must be at most ${MAX_ACTIONS_PER_REQUEST} in one request`),
});

export async function submitActions(
  { workspaceLog, member, signIn }: Caller,
  { actions }: z.infer<typeof Actions>,
): Promise<ActionResult[]> {
  const results = await workspaceLog.submit(member, actions, signIn);
  if (results.length < actions.length) throw signInAgain();
  return results;
}
