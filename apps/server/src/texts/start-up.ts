import { DAY, SYSTEM, step } from '@shootday/core';
import type { Services } from '../services';

/** Rules run on devices too, so each workspace's own record says whether the server has a provider. */
export async function tellWorkspacesOfProvider({ database, workspaceLogs, sms }: Services): Promise<void> {
  for (const workspaceId of await database
    .records('workspaces')
    .distinct('workspaceId', { textProvider: { $exists: !sms } }))
    await workspaceLogs.of(workspaceId).perform(SYSTEM, step('workspace.noteTextProvider', { present: !!sms }));
}

export async function listenForTexts({ sms }: Services): Promise<number> {
  await sms?.listen?.();
  return DAY;
}
