import { OWNERS } from '@shootday/core';
import type { App, Services } from '../services';
import { addSamples, removeSamples } from './samples';

export function sampleRoutes(app: App, services: Services): void {
  const config = { access: OWNERS };

  app.post(
    '/samples',
    { config, schema: { summary: 'Adds the sample shoots afresh, in place of any that are there', returns: 204 } },
    async ({ caller }) => {
      await removeSamples(caller.workspaceLog);
      await addSamples(services, caller.workspaceLog);
    },
  );

  app.delete(
    '/samples',
    { config, schema: { summary: 'Removes the sample shoots and their crew', returns: 204 } },
    async ({ caller }) => {
      await removeSamples(caller.workspaceLog);
    },
  );
}
