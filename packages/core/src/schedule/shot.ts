import { z } from 'zod';
import { FileRef } from '../files/file-ref';
import { sum } from '../records';
import {
  CalendarDate,
  Flag,
  Id,
  Instant,
  Minutes,
  Name,
  Note,
  Order,
  oneOf,
  recordFields,
  ShortText,
  textUpTo,
} from '../records/fields';
import { pick } from '../records/lists';
import { Refusal } from '../records/refusal';
import type { Workspace } from '../records/scopes';
import { LateExtensions } from './late-extensions';

export const USUAL_SHOT_MINUTES = 10;

export const ShotFields = z.object({
  blockId: Id,
  order: Order,
  label: Name,
  plannedMinutes: Minutes,
  mustGet: Flag,
  shooterId: Id.optional(),
  description: Note.optional(),
  size: textUpTo(60).optional(),
  movement: textUpTo(60).optional(),
  lens: textUpTo(60).optional(),
  notes: Note.optional(),
  /** Who is in the picture. */
  people: ShortText.optional(),
  /** The least that it may be trimmed to. Without it, it is never trimmed. */
  shortestMinutes: Minutes.optional(),
  lastChance: Instant.optional(),
  /** A storyboard frame or a reference picture. */
  image: FileRef.optional(),
});

export const Shot = ShotFields.extend({
  ...recordFields,
  status: oneOf(['todo', 'rolling', 'done', 'carried_over', 'dropped']),
  /** Negative for a trim. */
  extraMinutes: z.int(),
  lateExtensions: LateExtensions.optional(),
  /** Its clock's latest run. Runs before that are summed in `earlierSeconds`. */
  clockStartedAt: Instant.optional(),
  clockStoppedAt: Instant.optional(),
  earlierSeconds: z.int().optional(),
  firstStartedAt: Instant.optional(),
  /** From its earliest tick. */
  doneAt: Instant.optional(),
  doneBy: Id.optional(),
  /** Others who have it too. Anyone's tick finishes it. */
  sharedWithIds: z.array(Id).optional(),
  /** Those who had it before its shooter. A note that they wrote with no signal still lands. */
  formerShooterIds: z.array(Id).optional(),
  addedOnSet: z.literal(true).optional(),
  carriedToShootId: Id.optional(),
  /** Where it went under the same id: a shoot's id, or its project's scope. */
  movedTo: z.string().optional(),
  /** Who carried or moved it. */
  carriedBy: Id.optional(),
  /** The day that it was carried to, if it has since been moved from there. */
  carriedVia: Id.optional(),
  carriedFromShootId: Id.optional(),
  /** The shot that it is owed for. */
  carriedFromShotId: Id.optional(),
  carriedFromDate: CalendarDate.optional(),
  /** The number of its last take on an earlier day, from which the slate counts on. */
  earlierTakes: z.int().optional(),
});
export type Shot = z.infer<typeof Shot>;

export const SHOT_STATUS_LABELS: Record<Shot['status'], string> = {
  todo: 'To do',
  rolling: 'Shooting',
  done: 'Done',
  carried_over: 'Carried over',
  dropped: 'Dropped',
};

export const plannedMinutesOf = (work: readonly { plannedMinutes: number }[]): number =>
  sum(work, (each) => each.plannedMinutes);

/** What was planned for a shot, without what became of it. */
export function planOf(shot: Shot): z.infer<typeof ShotFields> {
  return pick(shot, ShotFields.keyof().options);
}

/** Its shooter, then those who share it. */
export function assigneesOf({ shooterId, sharedWithIds = [] }: Partial<Shot>): string[] {
  return shooterId ? [shooterId, ...sharedWithIds.filter((id) => id !== shooterId)] : sharedWithIds;
}

export function withAssignees([shooterId, ...others]: readonly string[]): Pick<Shot, 'shooterId' | 'sharedWithIds'> {
  return { shooterId, sharedWithIds: others.length > 0 ? others : undefined };
}

/** Whom it goes to on another day: those who had it, and are still members. */
export function remainingAssignees(
  { members }: Workspace,
  shot: Partial<Shot>,
): Pick<Shot, 'shooterId' | 'sharedWithIds'> {
  return withAssignees(assigneesOf(shot).filter((id) => members.get(id)));
}

export function alreadyFinished(shot: Shot): Refusal {
  return new Refusal('blocked', `${shot.label} is already ${SHOT_STATUS_LABELS[shot.status].toLowerCase()}.`);
}

export function isUnfinished({ status }: Shot): boolean {
  return status === 'todo' || status === 'rolling';
}

/** Carried over or dropped: no longer part of this day. */
export function isLost({ status }: Shot): boolean {
  return status === 'carried_over' || status === 'dropped';
}
