import { exportFormat, FOOTAGE_EXPORT_NAMES, oneOf, STAFF } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { writeFootage } from '@shootday/formats';
import { textFile } from '../files/send-file';
import { IdParams } from '../http/params';
import { openProject } from '../projects/project-of';
import type { App } from '../services';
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
      const { name, days } = await openProject(caller, id);
      return textFile(
        exportFileName(name, file),
        exportFormat(file).contentType,
        writeFootage(file, name, days, query),
      );
    },
  );
}
