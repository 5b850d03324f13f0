import {
  ActionResult,
  EVERYONE,
  Id,
  MAX_BYTES_PER_REQUEST,
  projectScope,
  SHIPPED_ZONE_TABLE,
  STAFF,
  textUpTo,
  WORKSPACE,
} from '@shootday/core';
import { z } from 'zod';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { pullOutbox, pullScope, pullShootList } from './pulls';
import { Actions, submitActions } from './submit-actions';

const Since = z.object({
  since: textUpTo(100).optional().describe('The cursor of your last pull. Leave it out to get everything.'),
});
const SinceAndBrief = Since.extend({
  brief: z.stringbool().optional().describe('Leaves out a large address book, and all but the latest 200 shoots.'),
});
const Records = z.array(z.looseObject({ id: Id })).describe('See the record.* schemas.');
const Range = z.object({
  from: z
    .string()
    .optional()
    .describe('Your cursor, if it was followed. Without it, the reply is whole and replaces what you hold.'),
  cursor: z.string(),
  version: z.int(),
});
const Pull = Range.extend({
  records: z.record(z.string(), Records.optional()),
  removed: z.record(z.string(), z.array(Id).optional()),
  settled: z.array(Id).describe('Your own applied actions that this range includes.'),
});
const Zones = z.object({
  version: z.string(),
  madeOn: z.string(),
  zones: z.array(z.object({ names: z.string(), aliases: z.string(), rules: z.string() })),
});

export function syncRoutes(app: App, { database }: Services): void {
  const config = { access: EVERYONE };
  const pull = { querystring: Since, response: { 200: Pull } };

  app.get(
    '/workspace',
    {
      config,
      schema: {
        ...pull,
        querystring: SinceAndBrief,
        summary: 'The workspace, its members and all else that belongs to no shoot',
      },
    },
    ({ caller, query }) => pullScope(database, caller, WORKSPACE, query),
  );

  app.get('/outbox', { config, schema: { ...pull, summary: 'Your notices' } }, ({ caller, query }) =>
    pullOutbox(caller, query.since),
  );

  app.get(
    '/shoots/:id',
    { config, schema: { ...pull, params: IdParams, summary: 'A shoot’s records' } },
    ({ caller, params, query }) => pullScope(database, caller, params.id, query),
  );

  app.get(
    '/projects/:id',
    {
      config: { access: STAFF },
      schema: { ...pull, params: IdParams, summary: 'A project’s scenes, people and other records' },
    },
    ({ caller, params, query }) => pullScope(database, caller, projectScope(params.id), query),
  );

  app.get(
    '/shoots',
    {
      config,
      schema: {
        summary: 'The shoots that you may see',
        querystring: SinceAndBrief,
        response: { 200: Range.extend({ shoots: Records, removed: z.array(Id) }) },
      },
    },
    async ({ caller, query }) => {
      const { from, cursor, version, records, removed } = await pullShootList(caller, query);
      return { from, cursor, version, shoots: records.shoots ?? [], removed: removed.shoots ?? [] };
    },
  );

  app.get(
    '/time-zones',
    { config, schema: { summary: 'The zone table that the server prints times by', response: { 200: Zones } } },
    () => SHIPPED_ZONE_TABLE,
  );

  app.post(
    '/actions',
    {
      config,
      bodyLimit: MAX_BYTES_PER_REQUEST,
      schema: {
        summary: 'Applies actions in order. A repeated id gets its first result.',
        body: Actions,
        response: { 200: z.object({ results: z.array(ActionResult) }) },
      },
    },
    async ({ caller, body }) => ({ results: await submitActions(caller, body) }),
  );
}
