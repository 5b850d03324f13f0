import {
  bottomLines,
  Currency,
  costsByDay,
  costsOf,
  currencyOf,
  floatStatements,
  Id,
  Money,
  owedOutOfPocket,
  PRODUCERS,
  STAFF,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { z } from 'zod';
import { zipFile } from '../files/send-file';
import { IdParams } from '../http/params';
import { openProject } from '../projects/project-of';
import type { App, Services } from '../services';
import { readableProject } from '../sync/pulls';
import { booksArchive } from './books-archive';

const Rows = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    planned: Money,
    actual: Money.describe('Planned plus approved changes.'),
    spent: Money.describe('Expenses, and for owners and producers, approved time cards.'),
    left: Money,
  }),
);

const ProjectBudget = z.object({
  currency: Currency,
  categories: Rows,
  days: Rows,
  totals: Rows.describe('The subtotal, contingency and fee, where those are set, and last the total.'),
  floats: z.array(z.object({ id: Id, personId: Id, balance: Money })),
  owed: z.array(z.object({ id: Id.describe('The person’s.'), amount: Money })),
});

export function spendingRoutes(app: App, services: Services): void {
  app.get(
    '/projects/:id/budget',
    {
      config: { access: STAFF },
      schema: {
        summary: 'Planned, actual, spent and left, and who holds cash',
        params: IdParams,
        response: { 200: ProjectBudget },
      },
    },
    async ({ caller, params }) => {
      const project = await readableProject(caller, params.id);
      return ProjectBudget.parse({
        currency: currencyOf(await caller.workspaceLog.workspace(), project),
        categories: costsOf(project).categories,
        days: costsByDay(project),
        totals: bottomLines(project),
        floats: floatStatements(project),
        owed: owedOutOfPocket(project),
      });
    },
  );

  app.get(
    '/projects/:id/books.zip',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'The cost report, expenses, receipts, float statements and time cards',
        returns: ['application/zip'],
        params: IdParams,
      },
    },
    async ({ caller, params }) => {
      const books = await openProject(caller, params.id);
      return zipFile(services.storage, fileName(`Books ${books.name}`, 'zip'), booksArchive(services, books));
    },
  );
}
