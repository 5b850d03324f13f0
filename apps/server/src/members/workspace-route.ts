import { randomUUID } from 'node:crypto';
import { NewWorkspace, pick, SignedIn, SYSTEM, step } from '@shootday/core';
import { addSamples } from '../samples/samples';
import type { App, Services } from '../services';
import { grantsFor } from './grants';
import { openSession } from './sessions';
import { SignIns } from './sign-ins';

/** Creates a workspace with its owner, and returns its id. */
export async function createWorkspace(
  services: Services,
  { ownerName, email, samples, ...fields }: Omit<NewWorkspace, 'link'>,
): Promise<string> {
  const workspaceLog = services.workspaceLogs.of(randomUUID());
  const actions = [
    step('workspace.create', { ...fields, id: workspaceLog.workspaceId }),
    step('member.add', { id: randomUUID(), name: ownerName, email, role: 'owner' }),
    step('workspace.noteTextProvider', { present: services.sms !== undefined }),
  ];
  await workspaceLog.perform(SYSTEM, step('batch', { summary: 'Create the workspace', actions }));
  if (samples) await addSamples(services, workspaceLog);
  return workspaceLog.workspaceId;
}

export function workspaceRoute(app: App, services: Services): void {
  app.post(
    '/workspaces',
    {
      config: { access: 'link' },
      schema: {
        summary: 'Spends a set-up link to create a workspace and sign its owner in',
        refuses: ['expired'],
        body: NewWorkspace,
        response: { 200: SignedIn },
      },
    },
    async ({ body: { link, ...settings } }) => {
      await new SignIns(services).spendWorkspaceLink(link);
      const { email } = settings;
      const workspaceId = await createWorkspace(services, settings);
      // The typed address is unverified, so this sign-in opens only the new workspace.
      return openSession(services, { email, grants: pick(await grantsFor(services.database, email), [workspaceId]) });
    },
  );
}
