import {
  cardStanding,
  type Day,
  Id,
  Instant,
  isApproved,
  Money,
  PDF,
  PRODUCERS,
  type Project,
  Refusal,
  STAFF,
  type TimeCard,
  timeCardsOf,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { payrollCsv } from '@shootday/formats';
import { z } from 'zod';
import { textFile } from '../files/send-file';
import { IdParams } from '../http/params';
import type { App, Caller, Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import { openDay } from '../shoots/open-day';
import { readableDay, readableProject } from '../sync/pulls';
import { cardUrl, previousDay } from './card-link';

const Card = z.object({
  bookingId: Id,
  meals: z.array(z.object({ start: Instant, end: Instant })),
  workedMinutes: z.number().optional().describe('There are none while a time or a meal is missing.'),
  missing: z.string().optional(),
  lateMealPeriods: z.int(),
  shortRestMinutes: z.number().optional(),
  overtime: z.array(z.object({ factor: z.number(), minutes: z.number(), amount: Money })).optional(),
  pay: Money.optional().describe('For owners and producers, where there is a rate.'),
  approved: z.boolean(),
  status: z.string(),
  key: Id.describe('It changes with the card.'),
});

const describeCard = (card: TimeCard): z.infer<typeof Card> => ({
  bookingId: card.id,
  meals: card.meals,
  workedMinutes: card.minutesWorked,
  missing: card.missing,
  lateMealPeriods: card.lateMealPeriods,
  shortRestMinutes: card.shortRestMinutes,
  overtime: card.pay?.overtime,
  pay: card.pay?.total,
  approved: isApproved(card),
  status: cardStanding(card).label,
  key: card.key,
});

type OpenedCards = OpenedDay & { project: Project; previous?: Day; cards: TimeCard[] };

async function open(caller: Caller, shootId: string): Promise<OpenedCards> {
  const day = await readableDay(caller, shootId);
  const project = await readableProject(caller, day.shoot.projectId ?? '');
  const previous = await previousDay(caller.workspaceLog, project, day);
  const opened = await openDay(caller.workspaceLog, shootId);
  return { ...opened, project, previous, cards: timeCardsOf(day, project, previous) };
}

export function timeCardRoutes(app: App, services: Services): void {
  const config = { access: STAFF };

  app.get(
    '/shoots/:id/time-cards',
    {
      config,
      schema: {
        summary: 'Each person’s hours and pay',
        params: IdParams,
        response: { 200: z.object({ cards: z.array(Card) }) },
      },
    },
    async ({ caller, params }) => ({ cards: (await open(caller, params.id)).cards.map(describeCard) }),
  );

  app.get(
    '/shoots/:id/time-cards.pdf',
    { config, schema: { summary: 'The day’s time cards, as a PDF', returns: [PDF], params: IdParams } },
    async ({ caller, params }) => {
      const { workspace, project, day, previous } = await open(caller, params.id);
      return services.printer.print('timeCards', workspace, project, day, previous);
    },
  );

  app.get(
    '/shoots/:id/time-cards.csv',
    { config, schema: { summary: 'The day’s time cards, for payroll', returns: ['text/csv'], params: IdParams } },
    async ({ caller, params }) => {
      const { day, cards } = await open(caller, params.id);
      return textFile(
        fileName(`Payroll ${day.shoot.title} ${day.shoot.date}`, 'csv'),
        'text/csv',
        payrollCsv([{ day, cards }]),
      );
    },
  );

  app.get(
    '/shoots/:id/time-cards/:bookingId/link',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'The link to one person’s own card',
        params: IdParams.extend({ bookingId: Id }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ caller, params }) => {
      const opened = await open(caller, params.id);
      const card = opened.cards.find(({ id }) => id === params.bookingId);
      if (!card) throw new Refusal('not_found', 'That person has no time card on this day.');
      return { url: cardUrl(services, opened, card) };
    },
  );
}
