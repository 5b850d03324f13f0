import { FoundPersonalData, MAX_PERSONAL_RECORDS, OWNERS, PersonalRecord, textUpTo } from '@shootday/core';
import { z } from 'zod';
import { zipFile } from '../files/send-file';
import { MEGABYTE } from '../http/bodies';
import type { App, Services } from '../services';
import { erasePersonalData } from './erase';
import { rememberErasure } from './erase-again';
import { exportPersonalData } from './export';
import { findPersonalData } from './find';

const Chosen = z.object({
  records: z
    .array(PersonalRecord)
    .min(1, 'must name at least one')
    .max(MAX_PERSONAL_RECORDS, `must be at most ${MAX_PERSONAL_RECORDS}`),
});

/** Two people may share a name, so the owner finds records first, and then names the ones to export or erase. */
export function personalDataRoutes(app: App, services: Services): void {
  const config = { access: OWNERS };

  app.get(
    '/personal-data',
    {
      config,
      schema: {
        summary: 'Finds the records about a person, by name, email or phone',
        querystring: z.object({ search: textUpTo(200).min(2, 'must be at least 2 characters') }),
        response: { 200: FoundPersonalData },
      },
    },
    async ({ caller, query }) =>
      findPersonalData(await caller.workspaceLog.database(), caller.workspaceLog.workspaceId, query.search),
  );

  app.post(
    '/personal-data/export',
    {
      config,
      bodyLimit: MEGABYTE,
      schema: { summary: 'A ZIP of these records and their files', returns: ['application/zip'], body: Chosen },
    },
    async ({ caller, body }) =>
      zipFile(
        services.storage,
        'Personal data.zip',
        await exportPersonalData(services, caller.workspaceLog, body.records),
      ),
  );

  app.post(
    '/personal-data/erase',
    {
      config,
      bodyLimit: MEGABYTE,
      schema: {
        summary: 'Erases these records’ personal details and files for good',
        returns: 204,
        refuses: ['blocked'],
        body: Chosen,
      },
    },
    async ({ caller, body }) => {
      await erasePersonalData(services, caller.workspaceLog, body.records);
      await rememberErasure(services.database, caller.workspaceLog.workspaceId, body.records);
    },
  );
}
