import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Minutes, Name, numberBetween, recordFields, textUpTo, wholeNumber } from '../records/fields';

const Clock = textUpTo(5).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time, such as 22:00');
const Rate = wholeNumber(0, 1e9);

/** The limits for minors from one age up to the next band's. */
export const AgeBand = z.object({
  fromAge: numberBetween(0, 17),
  onSiteMinutes: Minutes,
  earliest: Clock,
  latest: Clock,
});
export type AgeBand = z.infer<typeof AgeBand>;

/** What a contract or a statute sets. A limit that is left out is not watched. */
export const Limits = z.object({
  firstMealMinutes: Minutes.optional(),
  nextMealMinutes: Minutes.optional(),
  graceMinutes: Minutes.optional(),
  restMinutes: Minutes.optional(),
  ageBands: z
    .array(AgeBand)
    .max(18, 'must be at most 18')
    .refine(
      (bands) => new Set(bands.map(({ fromAge }) => fromAge)).size === bands.length,
      'must each start at a different age',
    ),
  /** A minor's meal, which is on top of their time on site. */
  minorMealMinutes: Minutes.optional(),
});
export type Limits = z.infer<typeof Limits>;

/** The production's own figures. Each is charged for every period that is started. */
export const Rates = z.object({
  mealRate: Rate.optional(),
  mealPeriodMinutes: wholeNumber(1, 1440),
  /** How many people a late meal is paid to. The default is everyone booked. */
  mealHeads: wholeNumber(0, 10_000).optional(),
  overtimeRate: Rate.optional(),
  overtimePeriodMinutes: wholeNumber(1, 1440),
});

export const RuleFields = Limits.extend(Rates.shape);

/** A shoot's own copy, under the shoot's id, so that editing a preset never changes a day. */
export const DeadlineRules = RuleFields.extend({ ...recordFields, presetName: Name });
export type DeadlineRules = z.infer<typeof DeadlineRules>;

export const DeadlinePreset = z.object({ ...recordFields, name: Name, limits: Limits });
export type DeadlinePreset = z.infer<typeof DeadlinePreset>;

export const deadlineRules = defineCollection({
  scope: 'shoot',
  noun: 'set of deadlines',
  schema: DeadlineRules,
  duplicated: { part: 'deadlines', fields: ['presetName', ...RuleFields.keyof().options] },
});

export const deadlinePresets = defineCollection({ scope: 'workspace', noun: 'preset', schema: DeadlinePreset });
