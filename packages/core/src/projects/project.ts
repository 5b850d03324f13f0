import { z } from 'zod';
import { defineCollection } from '../records/collection';
import {
  Currency,
  Id,
  Instant,
  Minutes,
  Name,
  Note,
  numberBetween,
  Percent,
  recordFields,
  TimeZone,
  wholeNumber,
} from '../records/fields';
import { sortBy } from '../records/lists';
import type { Project, Workspace } from '../records/scopes';
import type { Rows } from '../records/table';
import { Billing, Shoot } from '../shoots/shoot';
import { count, line } from '../text';
import { dateIn, formatDate, type Moment } from '../time';
import { DayOutline, DayProgress } from './day-outline';

export const ProjectFields = z.object({ name: Name });

/** The workspace's list of projects holds only their names. The rest is in each project's own scope. */
export const projects = defineCollection({
  scope: 'workspace',
  noun: 'project',
  schema: ProjectFields.extend(recordFields),
});

export const USUAL_MINUTES_PER_PAGE = 120;
export const USUAL_MOVE_MINUTES = 60;

export const OvertimeSteps = z
  .array(
    z.object({
      afterHours: numberBetween(0, 24).describe('A step never starts before the hours of a person’s rate are up.'),
      factor: numberBetween(0, 10).describe('Times the hourly share of the day rate.'),
    }),
  )
  .max(6, 'must be at most 6')
  .refine(
    (steps) => steps.every(({ afterHours }, index) => afterHours > (steps[index - 1]?.afterHours ?? -1)),
    'must each start later than the one before',
  );
export type OvertimeSteps = z.infer<typeof OvertimeSteps>;

export const DetailFields = Billing.extend({
  agencyProducerId: Id.optional().describe('The person to whom overages are mailed.'),
  feePercent: Percent.optional(),
  contingencyPercent: Percent.optional(),
  overtimeSteps: OvertimeSteps.optional(),
  currency: Currency.optional(),
  timeZone: TimeZone.optional(),
  presetId: Id.optional().describe('The limits that a new day starts with. Without it, they are the last day’s.'),
  dropDays: wholeNumber(1, 365)
    .optional()
    .describe('Cast are dropped, and not paid, over a gap of this many days or more.'),
  minutesPerPage: wholeNumber(1, 1440).optional().describe('The pace that gives a new scene its minutes.'),
  moveMinutes: Minutes.optional().describe('How long a company move takes.'),
  makeUpMinutes: Minutes.optional().describe(
    'How long before their first scene the cast are called. The default is 60.',
  ),
  generalNote: Note.optional(),
  safetyNote: Note.optional(),
  radioNote: Note.optional(),
});

/** Under the project's id. A new day starts from these. */
export const ProjectDetails = DetailFields.extend({
  ...recordFields,
  /** The `order` of the last person or scene that was added. */
  lastOrder: z.int().optional(),
  lastOverageNumber: z.int().optional(),
  lastErasureAt: Instant.optional(),
});
export type ProjectDetails = z.infer<typeof ProjectDetails>;

export const projectDetails = defineCollection({
  scope: 'project',
  noun: 'project',
  schema: ProjectDetails,
  root: 'details',
  references: { agencyProducerId: 'people' },
  onlyGrows: ['lastOrder', 'lastOverageNumber'],
  producersOnly: ['feePercent', 'contingencyPercent'],
});

export function currencyOf({ settings }: Workspace, { details }: { details: ProjectDetails }): string {
  return details.currency ?? settings.currency;
}

/** A shoot as its project knows it, under the shoot's id. */
export const ProjectDay = Shoot.pick({
  date: true,
  currency: true,
  status: true,
  wrapTime: true,
  timeZone: true,
  dayNumber: true,
}).extend({
  ...recordFields,
  /** It is called off. */
  off: z.literal(true).optional(),
  /** Its calls have gone out. */
  sent: z.literal(true).optional(),
  start: Instant,
  /** The minutes from its start to wrap, less its blocks that are not scenes. */
  room: z.int(),
  /** How many of those blocks are company moves. */
  moves: z.int(),
  /** An event has neither, since it takes no scenes. */
  outline: DayOutline.optional(),
  progress: DayProgress.optional(),
});
export type ProjectDay = z.infer<typeof ProjectDay>;

export const projectDays = defineCollection({ scope: 'project', noun: 'day', schema: ProjectDay });

export function orderedDays(project: { projectDays: Rows<ProjectDay> }): ProjectDay[] {
  return sortBy(project.projectDays.all(), 'date', 'wrapTime', 'id');
}

/** The date of a moment where the project is shot. */
export function projectDate({ settings }: Workspace, project: Project, moment: Moment): string {
  return dateIn(moment, project.details.timeZone ?? orderedDays(project)[0]?.timeZone ?? settings.timeZone);
}

/** "Day 2 · Tue 13 Oct". */
export function projectDayName({ dayNumber, date }: Pick<ProjectDay, 'dayNumber' | 'date'>): string {
  return line(dayNumber !== undefined && `Day ${dayNumber}`, formatDate(date, 'short'));
}

/** In date order, archived days included, since they are part of its totals. */
export function shootsOfProject(shoots: readonly Shoot[], projectId: string): Shoot[] {
  return sortBy(
    shoots.filter((shoot) => shoot.projectId === projectId && !shoot.discarded),
    'date',
    ({ dayNumber = 0 }) => dayNumber,
  );
}

/** "2 days · Wed 14 Oct 2026 to Thu 15 Oct 2026", for shoots in date order. */
export function projectSpan(shoots: readonly Shoot[]): string {
  if (shoots.length === 0) return 'No days yet';
  const ends = new Set(
    [shoots[0], shoots[shoots.length - 1]].flatMap((shoot) => (shoot ? formatDate(shoot.date) : [])),
  );
  return line(count(shoots.length, 'day'), [...ends].join(' to '));
}

export const PROJECT_PAPERS = {
  'one-liner': 'One-liner',
  'shooting-schedule': 'Shooting schedule',
  'day-out-of-days': 'Day out of days',
};
