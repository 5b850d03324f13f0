import { PDF, PROJECT_PAPERS, STAFF } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { dayOutOfDaysCsv, oneLinerCsv, shootingScheduleCsv } from '@shootday/formats';
import { textFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { readableProject } from '../sync/pulls';

const PAPERS = [
  ['one-liner', 'oneLiner', oneLinerCsv],
  ['shooting-schedule', 'shootingSchedule', shootingScheduleCsv],
  ['day-out-of-days', 'dayOutOfDays', dayOutOfDaysCsv],
] as const;

export function projectPaperRoutes(app: App, { printer, clock }: Services): void {
  const config = { access: STAFF };
  for (const [name, template, writeCsv] of PAPERS) {
    app.get(
      `/projects/:id/${name}.pdf`,
      { config, schema: { summary: `${PROJECT_PAPERS[name]}, as a PDF`, returns: [PDF], params: IdParams } },
      async ({ caller, params }) => {
        const project = await readableProject(caller, params.id);
        return printer.print(template, await caller.workspaceLog.workspace(), project, clock());
      },
    );

    app.get(
      `/projects/:id/${name}.csv`,
      {
        config,
        schema: { summary: `${PROJECT_PAPERS[name]}, as a spreadsheet`, returns: ['text/csv'], params: IdParams },
      },
      async ({ caller, params }) => {
        const project = await readableProject(caller, params.id);
        const workspace = await caller.workspaceLog.workspace();
        const filename = fileName(`${PROJECT_PAPERS[name]} ${workspace.projects.get(params.id)?.name}`, 'csv');
        return textFile(filename, 'text/csv', writeCsv(workspace, project, clock()));
      },
    );
  }

  app.get(
    '/shoots/:id/sides/pdf',
    { config, schema: { summary: 'The day’s scenes in screenplay form', returns: [PDF], params: IdParams } },
    async ({ caller, params }) => {
      const day = await caller.workspaceLog.day(params.id);
      const project = await readableProject(caller, day.shoot.projectId ?? '');
      return printer.print('sides', await caller.workspaceLog.workspace(), day, project);
    },
  );
}
