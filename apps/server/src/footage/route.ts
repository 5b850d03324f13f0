import { exportFormat, FOOTAGE_EXPORT_NAMES, oneOf, orderedDays, STAFF } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { writeFootage } from '@shootday/formats';
import { textFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { App } from '../services';
import { readableProject } from '../sync/pulls';
import { FootageQuery } from './exports';

export function footageRoute(app: App): void {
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
    async ({ caller, params: { id, file }, query }) => {
      const { workspaceLog } = caller;
      const project = await readableProject(caller, id);
      const days = await Promise.all(orderedDays(project).map((day) => workspaceLog.day(day.id)));
      const title = (await workspaceLog.workspace()).projects.get(id)?.name ?? '';
      return textFile(
        exportFileName(title, file),
        exportFormat(file).contentType,
        writeFootage(file, title, days, query),
      );
    },
  );
}
