import { PDF, PROJECT_PAPERS, STAFF } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { dayOutOfDaysCsv, oneLinerCsv, shootingScheduleCsv } from '@shootday/formats';
import { sendFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { readableProject } from '../sync/pulls';

const PAPERS = [
  ['one-liner', 'oneLiner', oneLinerCsv],
  ['shooting-schedule', 'shootingSchedule', shootingScheduleCsv],
  ['day-out-of-days', 'dayOutOfDays', dayOutOfDaysCsv],
] as const;

export function paperRoutes(app: App, { printer, clock }: Services): void {
  const config = { access: STAFF };
  for (const [name, template, writeCsv] of PAPERS) {
    app.get(
      `/projects/:id/${name}.pdf`,
      { config, schema: { summary: `${PROJECT_PAPERS[name]}, as a PDF`, returns: [PDF], params: IdParams } },
      async ({ caller, params }, reply) => {
        const project = await readableProject(caller, params.id);
        return sendFile(reply, await printer.print(template, await caller.workspaceLog.workspace(), project, clock()));
      },
    );

    app.get(
      `/projects/:id/${name}.csv`,
      {
        config,
        schema: { summary: `${PROJECT_PAPERS[name]}, as a spreadsheet`, returns: ['text/csv'], params: IdParams },
      },
      async ({ caller, params }, reply) => {
        const project = await readableProject(caller, params.id);
        const workspace = await caller.workspaceLog.workspace();
        return sendFile(reply, {
          filename: fileName(`${PROJECT_PAPERS[name]} ${workspace.projects.get(params.id)?.name}`, 'csv'),
          contentType: 'text/csv; charset=utf-8',
          content: Buffer.from(writeCsv(workspace, project, clock())),
        });
      },
    );
  }

  app.get(
    '/shoots/:id/sides/pdf',
    { config, schema: { summary: 'The day’s scenes in screenplay form', returns: [PDF], params: IdParams } },
    async ({ caller, params }, reply) => {
      const day = await caller.workspaceLog.day(params.id);
      const project = await readableProject(caller, day.shoot.projectId ?? '');
      return sendFile(reply, await printer.print('sides', await caller.workspaceLog.workspace(), day, project));
    },
  );
}
