import { z } from 'zod';
import { defineCollection, type Invariants } from '../records/collection';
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
  textUpTo,
  wholeNumber,
} from '../records/fields';
import { Refusal } from '../records/refusal';
import type { Rows } from '../records/table';
import { minutesLater } from '../time';
import { SceneElements } from './element';
import { LateExtensions } from './late-extensions';
import { uncutTakes } from './open-take';
import type { Shot } from './shot';

export const WORK_BLOCK_TYPES = ['crew_call', 'setup', 'talent_call', 'scene', 'lunch', 'travel'] as const;

export const USUAL_BLOCK_MINUTES = 30;

export const BlockFields = z.object({
  /** The wrap block is made with the shoot and follows its wrap time, so nobody types one. */
  type: oneOf(WORK_BLOCK_TYPES),
  order: Order,
  plannedStart: Instant,
  plannedMinutes: Minutes,
  locationId: Id.optional(),
  /** The block's title, whatever its type. */
  sceneLabel: Name.optional(),
  sceneNumber: textUpTo(20).optional(),
  setting: oneOf(['INT', 'EXT', 'INT/EXT']).optional(),
  timeOfDay: textUpTo(40).optional(),
  pageEighths: wholeNumber(0, 8000).optional(),
  /** The characters in the scene, as the script names them. */
  cast: z.array(Name).max(200).optional(),
  notes: Note.optional(),
  /** It starts on time whatever runs late before it, as a ceremony does. */
  fixed: Flag.optional(),
  mustEndBy: Instant.optional(),
  endsBySunset: Flag.optional(),
  /** The least that it may be trimmed to. Without it, it is never trimmed. */
  shortestMinutes: Minutes.optional(),
});

export const BlockTimes = z.object({ actualStart: Instant.optional(), actualEnd: Instant.optional() });

export const Block = BlockFields.extend({
  ...recordFields,
  ...BlockTimes.shape,
  type: oneOf([...WORK_BLOCK_TYPES, 'wrap']),
  /** The project's scene, which its number, title, pages, cast and place follow. */
  sceneId: Id.optional(),
  /** The scene of another project that it was copied from. */
  copyOf: z.object({ projectId: Id, sceneId: Id }).partial().optional(),
  /** The numbers of the characters in `cast`. */
  castNumbers: z.array(z.int()).optional(),
  elements: SceneElements.optional(),
  /** Its scene was split, so its length is not the scene's. */
  isPart: z.literal(true).optional(),
  /** The project's people whom the scene needs. */
  personIds: z.array(Id).optional(),
  /** Where what was left of it went: a shoot's id, or its project's scope. */
  movedTo: z.string().optional(),
  extraMinutes: z.int(),
  lateExtensions: LateExtensions.optional(),
  /** Breaks, which do not count against its length. */
  breakMinutes: z.int().optional(),
  /** When the set last went back into it. */
  resumedAt: Instant.optional(),
  /** Its end was taken from a later block's start with others skipped between, so no report prints it as fact. */
  endInferred: z.literal(true).optional(),
  /** Its planned start before "Do this next" re-timed it. */
  originalStart: Instant.optional(),
  /** It was made for shots carried over from other days, and lasts as long as they do. */
  holdsCarried: z.literal(true).optional(),
  carriedFromDates: z.array(CalendarDate).optional(),
});
export type Block = z.infer<typeof Block>;

export const BLOCK_TYPE_LABELS: Record<Block['type'], string> = {
  crew_call: 'Crew call',
  setup: 'Setup',
  talent_call: 'Talent call',
  scene: 'Scene',
  lunch: 'Lunch',
  travel: 'Travel',
  wrap: 'Wrap',
};

export function blockTitle(block: Pick<Block, 'type' | 'sceneLabel'>): string {
  return block.sceneLabel ?? BLOCK_TYPE_LABELS[block.type];
}

export function wrapIsFixed(): Refusal {
  return new Refusal('blocked', 'Wrap is always last, at the shoot’s wrap time. Change that time instead.');
}

export function plannedEnd({ plannedStart, plannedMinutes }: Block): string {
  return minutesLater(plannedStart, plannedMinutes);
}

export function isExterior({ setting }: Pick<Block, 'setting'>): boolean {
  return setting?.includes('EXT') === true;
}

export function isRunning(block: z.infer<typeof BlockTimes>): boolean {
  return block.actualStart !== undefined && block.actualEnd === undefined;
}

export function isUntouched({ actualStart, actualEnd }: z.infer<typeof BlockTimes>): boolean {
  return !actualStart && !actualEnd;
}

/** Its end, unless that was only inferred. */
export function realEnd({ actualEnd, endInferred }: Block): string | undefined {
  return endInferred ? undefined : actualEnd;
}

/** Script pages as a breakdown writes them: "1 3/8". */
export function formatPages(eighths: number): string {
  return [Math.floor(eighths / 8), eighths % 8 && `${eighths % 8}/8`].filter(Boolean).join(' ') || '0';
}

const invariants: Invariants<
  Block,
  { blocks: Rows<Block>; shots: Rows<Shot>; takes: Rows<{ id: string; shotId: string; cutAt?: string }> }
> = {
  startedWhileShooting(block, day) {
    if (!isUntouched(block)) return undefined;
    const onCamera = uncutTakes(day).flatMap(({ shotId }) => day.shots.get(shotId) ?? []);
    const shot = [...day.shots.where('status', 'rolling'), ...onCamera].find(({ blockId }) => blockId === block.id);
    return shot && `${shot.label} is being shot now, so ${blockTitle(block)} has started.`;
  },
  oneRunning(block, day) {
    if (!isRunning(block)) return undefined;
    const other = day.blocks.all().find((candidate) => candidate.id !== block.id && isRunning(candidate));
    return other && `${blockTitle(other)} is running now, and one block runs at a time.`;
  },
};

export const blocks = defineCollection({
  scope: 'shoot',
  noun: 'block',
  schema: Block,
  references: { locationId: 'locations' },
  plannedTimes: ['plannedStart', 'mustEndBy', 'originalStart'],
  duplicated: { part: 'schedule', fields: BlockFields.keyof().options },
  shooterSees: 'all',
  problem: (block) =>
    block.actualStart && block.actualEnd && block.actualEnd < block.actualStart
      ? `${blockTitle(block)} cannot end before it starts.`
      : undefined,
  addsUp: ['extraMinutes', 'lateExtensions', 'breakMinutes'],
  invariants,
});
