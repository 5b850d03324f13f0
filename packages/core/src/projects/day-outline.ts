import { z } from 'zod';
import { callFollows } from '../callsheet/cast-call';
import { type Booking, isMinor } from '../check-in/booking';
import { minorsLimit } from '../deadlines/list-deadlines';
import { rulesOf } from '../deadlines/presets';
import { Limits } from '../deadlines/rules';
import { Id, Instant, Minutes } from '../records/fields';
import { defined, pick, sortBy } from '../records/lists';
import { memoize } from '../records/memoize';
import type { Day } from '../records/scopes';
import { Block } from '../schedule/block';
import { workBlocks } from '../schedule/running-order';
import { toIso } from '../time';

const OutlineBlock = Block.pick({
  id: true,
  type: true,
  sceneId: true,
  plannedStart: true,
  plannedMinutes: true,
  fixed: true,
  mustEndBy: true,
  actualStart: true,
  actualEnd: true,
});
export type OutlineBlock = z.infer<typeof OutlineBlock>;
const BLOCK_FIELDS = OutlineBlock.keyof().options;
// A change to one block outlines the whole day again.
const outlineBlock = memoize((block: Block) => defined(pick(block, BLOCK_FIELDS)));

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
