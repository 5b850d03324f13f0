import { STAFF } from '@shootday/core';
import { type NamedFile, sendFile } from '../files/send-file';
import { thumbnailDataUri } from '../files/uploads';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import type { Ledger } from '../sync/ledger';

export function paperRoutes(app: App, services: Services): void {
  function serve(path: string, summary: string, print: (ledger: Ledger, shootId: string) => Promise<NamedFile>): void {
    app.get(
      path,
      { config: { access: STAFF }, schema: { summary, returns: ['application/pdf'], params: IdParams } },
      async ({ caller, params }, reply) => sendFile(reply, await print(caller.ledger, params.id)),
    );
  }

  serve('/shoots/:id/schedule/pdf', 'The planned schedule as a PDF', async (ledger, shootId) =>
    services.printer.print('schedule', await ledger.office(), await ledger.day(shootId)),
  );

  serve('/shoots/:id/shot-list/pdf', 'The shot list as a PDF, with its storyboard frames', async (ledger, shootId) => {
    const frames = new Map<string, string | undefined>();
    for (const { id, image } of (await ledger.day(shootId)).shots.all())
      frames.set(id, await thumbnailDataUri(services, ledger.workspaceId, image));
    return services.printer.print('shotList', await ledger.office(), await ledger.day(shootId), frames);
  });
}
