import { OWNERS } from '@shootday/core';
import type { Subject } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { addSamples, removeSamples } from './samples';

export const samples: Subject = {
  routes(app, services) {
    const config = { access: OWNERS };
    async function clear(workspaceLog: WorkspaceLog): Promise<void> {
      const shootIds = await (await workspaceLog.records('shoots')).distinct('id', {
        workspaceId: workspaceLog.workspaceId,
        sample: true,
        removed: { $exists: false },
      });
      await removeSamples(workspaceLog, shootIds);
    }

    app.post(
      '/samples',
      { config, schema: { summary: 'Adds the sample shoots afresh, in place of any that are there', returns: 204 } },
      async ({ caller }, reply) => {
        await clear(caller.workspaceLog);
        await addSamples(services, caller.workspaceLog);
        return reply.code(204).send();
      },
    );

    app.delete(
      '/samples',
      { config, schema: { summary: 'Removes the sample shoots and their crew', returns: 204 } },
      async ({ caller }, reply) => {
        await clear(caller.workspaceLog);
        return reply.code(204).send();
      },
    );
  },
};
