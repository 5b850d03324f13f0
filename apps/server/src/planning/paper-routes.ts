import { STAFF } from '@shootday/core';
import { type NamedFile, sendFile } from '../files/send-file';
import { thumbnailDataUri } from '../files/uploads';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

export function paperRoutes(app: App, services: Services): void {
  function serve(
    path: string,
    summary: string,
    print: (workspaceLog: WorkspaceLog, shootId: string) => Promise<NamedFile>,
  ): void {
    app.get(
      path,
      { config: { access: STAFF }, schema: { summary, returns: ['application/pdf'], params: IdParams } },
      async ({ caller, params }, reply) => sendFile(reply, await print(caller.workspaceLog, params.id)),
    );
  }

  serve('/shoots/:id/schedule/pdf', 'The planned schedule as a PDF', async (workspaceLog, shootId) =>
    services.printer.print('schedule', await workspaceLog.workspace(), await workspaceLog.day(shootId)),
  );

  serve(
    '/shoots/:id/shot-list/pdf',
    'The shot list as a PDF, with its storyboard frames',
    async (workspaceLog, shootId) => {
      const frames = new Map<string, string | undefined>();
      for (const { id, image } of (await workspaceLog.day(shootId)).shots.all())
        frames.set(id, await thumbnailDataUri(services, workspaceLog.workspaceId, image));
      return services.printer.print(
        'shotList',
        await workspaceLog.workspace(),
        await workspaceLog.day(shootId),
        frames,
      );
    },
  );
}
