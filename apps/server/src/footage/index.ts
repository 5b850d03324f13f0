import { FOOTAGE_EXPORT_NAMES, oneOf, orderedDays, STAFF } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { writeFootage } from '@shootday/formats';
import { sendFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { Subject } from '../services';
import { readableProject } from '../sync/pulls';
import { FootageQuery, textExport } from './exports';
import { matchLateTakes } from './match-job';

export const footage: Subject = {
  jobs: () => [matchLateTakes],
  routes(app) {
    app.get(
      '/projects/:id/exports/:file',
      {
        config: { access: STAFF },
        schema: {
          summary: 'The clips and takes of all its days, for an editing program',
          returns: ['text/plain', 'text/csv', 'application/xml'],
          params: IdParams.extend({ file: oneOf(FOOTAGE_EXPORT_NAMES) }),
          querystring: FootageQuery,
        },
      },
      async ({ caller, params: { id, file }, query }, reply) => {
        const { workspaceLog } = caller;
        const project = await readableProject(caller, id);
        const days = await Promise.all(orderedDays(project).map((day) => workspaceLog.day(day.id)));
        const title = (await workspaceLog.workspace()).projects.get(id)?.name ?? '';
        return sendFile(reply, textExport(file, exportFileName(title, file), writeFootage(file, title, days, query)));
      },
    );
  },
};
