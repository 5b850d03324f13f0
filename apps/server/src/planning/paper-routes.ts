import { PDF, STAFF } from '@shootday/core';
import { readUpload, thumbnailDataUri } from '../files/uploads';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';

export function dayPaperRoutes(app: App, services: Services): void {
  const config = { access: STAFF };
  const schema = { returns: [PDF], params: IdParams };

  app.get(
    '/shoots/:id/schedule/pdf',
    { config, schema: { ...schema, summary: 'The planned schedule as a PDF' } },
    async ({ caller: { workspaceLog }, params }) =>
      services.printer.print('schedule', await workspaceLog.workspace(), await workspaceLog.day(params.id)),
  );

  app.get(
    '/shoots/:id/shot-list/pdf',
    { config, schema: { ...schema, summary: 'The shot list as a PDF, with its storyboard frames' } },
    async ({ caller: { workspaceLog }, params }) => {
      const { workspace, day } = await openDay(workspaceLog, params.id);
      const frames = new Map<string, string | undefined>();
      for (const { id, image } of day.shots.all())
        frames.set(id, await thumbnailDataUri(await readUpload(services, workspaceLog.workspaceId, image)));
      return services.printer.print('shotList', workspace, day, frames);
    },
  );
}
