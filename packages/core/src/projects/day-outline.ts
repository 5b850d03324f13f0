import { z } from 'zod';
import { callFollows } from '../callsheet/cast-call';
import { type Booking, isMinor } from '../check-in/booking';
import { minorsLimit } from '../deadlines/list-deadlines';
import { rulesOf } from '../deadlines/presets';
import { Limits } from '../deadlines/rules';
import { Id, Instant, Minutes } from '../records/fields';
import { defined, idsOf, pick, sortBy } from '../records/lists';
import { memoize } from '../records/memoize';
import type { Day } from '../records/scopes';
import { Block, isRunning, isUntouched } from '../schedule/block';
import { firstAhead, workBlocks } from '../schedule/running-order';
import { toIso } from '../time';

const OutlineBlock = Block.pick({
  id: true,
  type: true,
  sceneId: true,
  plannedStart: true,
  plannedMinutes: true,
  fixed: true,
  mustEndBy: true,
});
export type OutlineBlock = z.infer<typeof OutlineBlock>;
const BLOCK_FIELDS = OutlineBlock.keyof().options;
// A change to one block outlines the whole day again.
const outlineBlock = memoize((block: Block) => defined(pick(block, BLOCK_FIELDS)));

export function changesOutline(before: Block | undefined, after: Block): boolean {
  return [...BLOCK_FIELDS, 'order' as const, 'removed' as const].some((field) => before?.[field] !== after[field]);
}

const OutlineLimits = Limits.pick({
  ageBands: true,
  firstMealMinutes: true,
  nextMealMinutes: true,
  graceMinutes: true,
  minorMealMinutes: true,
  restMinutes: true,
});
const LIMIT_FIELDS = OutlineLimits.keyof().options;

/** Enough of a day to lay scenes out on it without opening it. */
export const DayOutline = OutlineLimits.extend({
  blocks: z.array(OutlineBlock),
  /** Its minors, and those with a hard out. */
  people: z.array(
    z.object({
      personId: Id,
      makeUpMinutes: Minutes.optional(),
      hardOut: Instant.optional(),
      /** A minor's times, unless they follow from their scenes. */
      callTime: Instant.optional(),
      limit: Instant.optional(),
      /** Their call was typed or sent, so it stays wherever their scenes go. */
      onSetTime: Instant.optional(),
      hasNoScene: z.literal(true).optional(),
    }),
  ),
  /** Adults' calls that were typed or sent, until the day begins. */
  calls: z.array(z.object({ personId: Id, onSetTime: Instant })).optional(),
});
export type DayOutline = z.infer<typeof DayOutline>;

const hasLimitedHours = (booking: Booking): boolean => isMinor(booking) || booking.hardOut !== undefined;

function isCalledAdult(day: Day, booking: Booking): boolean {
  const { isTalent, blockIds } = booking;
  return day.shoot.status === 'planned' && !!isTalent && !!blockIds && !isMinor(booking) && !callFollows(day, booking);
}

export function isOutlined(day: Day, booking: Booking | undefined): boolean {
  return booking !== undefined && (hasLimitedHours(booking) || isCalledAdult(day, booking));
}

function personOf(day: Day, booking: Booking): Partial<DayOutline['people'][number]> {
  const { callTime, onSetTime = callTime, blockIds } = booking;
  const isSettled = isMinor(booking) && !callFollows(day, booking);
  const limit = isMinor(booking) && (isSettled || !blockIds) && minorsLimit(day, booking, rulesOf(day));
  return defined({
    ...pick(booking, ['personId', 'makeUpMinutes', 'hardOut']),
    onSetTime: isSettled ? onSetTime : undefined,
    callTime: limit ? callTime : undefined,
    limit: limit ? toIso(limit) : undefined,
    hasNoScene: blockIds ? undefined : (true as const),
  });
}

export function outlineOf(day: Day): DayOutline {
  const outlined = sortBy(
    day.bookings.all().filter((each) => each.personId && !each.absent && isOutlined(day, each)),
    'id',
  );
  return {
    ...defined(pick(rulesOf(day), LIMIT_FIELDS)),
    blocks: workBlocks(day).map(outlineBlock),
    people: outlined.filter(hasLimitedHours).map((booking) => personOf(day, booking)),
    calls: outlined
      .filter((booking) => isCalledAdult(day, booking))
      .map(({ personId, followsSchedule, callTime, onSetTime = callTime }) => ({
        personId,
        onSetTime: followsSchedule ? onSetTime : callTime,
      })),
  } as DayOutline;
}

/** How far a day has got. It is kept beside the outline, so that a tap on set does not write all of that again. */
export const DayProgress = z.object({
  /** How many blocks it has begun or gone past. */
  blocksPast: z.int(),
  /** Those of them that are scenes which nobody started. */
  skippedIds: z.array(Id),
  running: Block.pick({ id: true, actualStart: true }).optional(),
});
type DayProgress = z.infer<typeof DayProgress>;

export function dayProgressOf(day: Day): DayProgress | undefined {
  const blocks = workBlocks(day);
  const past = blocks.slice(0, firstAhead(blocks));
  if (past.length === 0) return undefined;
  const running = past.find(isRunning);
  return {
    blocksPast: past.length,
    skippedIds: idsOf(past.filter((block) => block.sceneId && isUntouched(block))),
    ...(running && { running: pick(running, ['id', 'actualStart']) }),
  };
}
