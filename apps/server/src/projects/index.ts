import { dayOutOfDays, Id, idsOf, Money, STAFF, stripboard } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { dayOutOfDaysCsv } from '@shootday/formats';
import { z } from 'zod';
import { sendFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { Subject } from '../services';
import { readableProject } from '../sync/pulls';

const Stripboard = z.object({
  days: z.array(z.object({ shootId: Id, sceneIds: z.array(Id) })),
  unscheduled: z.array(Id),
  owed: z.array(Id),
  cast: z.array(
    z.object({
      characterId: Id,
      number: z.int(),
      codes: z.array(z.string()).describe('One for each day, or "".'),
      cost: Money.optional().describe('For owners and producers, where there is a rate.'),
    }),
  ),
});

export const projects: Subject = {
  routes(app, services) {
    const config = { access: STAFF };

    app.get(
      '/projects/:id/stripboard',
      {
        config,
        schema: {
          summary: 'Which scenes are on which day, and the days that the cast work',
          params: IdParams,
          response: { 200: Stripboard },
        },
      },
      async ({ caller, params }) => {
        const project = await readableProject(caller, params.id);
        const { days, unscheduled, owed } = stripboard(project, services.clock());
        return {
          days: days.map(({ day, scenes }) => ({ shootId: day.id, sceneIds: idsOf(scenes) })),
          unscheduled: idsOf(unscheduled),
          owed: idsOf(owed),
          cast: dayOutOfDays(project).cast.map(({ character: { id, number }, codes, cost }) => ({
            characterId: id,
            number,
            codes,
            cost,
          })),
        };
      },
    );

    app.get(
      '/projects/:id/day-out-of-days.pdf',
      { config, schema: { summary: 'The day out of days as a PDF', returns: ['application/pdf'], params: IdParams } },
      async ({ caller, params }, reply) => {
        const project = await readableProject(caller, params.id);
        return sendFile(
          reply,
          await services.printer.print('dayOutOfDays', await caller.workspaceLog.workspace(), project),
        );
      },
    );

    app.get(
      '/projects/:id/day-out-of-days.csv',
      { config, schema: { summary: 'The day out of days as a spreadsheet', returns: ['text/csv'], params: IdParams } },
      async ({ caller, params }, reply) => {
        const project = await readableProject(caller, params.id);
        const workspace = await caller.workspaceLog.workspace();
        return sendFile(reply, {
          filename: fileName(`Day out of days ${workspace.projects.get(params.id)?.name}`, 'csv'),
          contentType: 'text/csv; charset=utf-8',
          content: Buffer.from(dayOutOfDaysCsv(workspace, project)),
        });
      },
    );
  },
};
