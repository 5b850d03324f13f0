import { z } from 'zod';
import { FromDay } from '../people/person';
import { defineCollection } from '../records/collection';
import { Flag, Id, Minutes, Name, Note, oneOf, recordFields } from '../records/fields';
import { BlockFields } from '../schedule/block';
import { SceneElements } from '../schedule/element';
import { Shot, ShotFields } from '../schedule/shot';

export const SceneFields = BlockFields.pick({
  setting: true,
  timeOfDay: true,
  pageEighths: true,
  endsBySunset: true,
}).extend({
  number: BlockFields.shape.sceneNumber,
  /** Its set. */
  title: Name.optional(),
  minutes: Minutes,
  synopsis: Note.optional(),
  characterIds: z.array(Id).max(1000).optional(),
  extraIds: z.array(Id).max(10_000).optional().describe('Other people whom it needs, such as background.'),
  locationId: Id.optional(),
  omitted: Flag.optional(),
  pinned: Flag.optional().describe('No arrangement moves it from its day.'),
});

export const Scene = SceneFields.extend({
  ...recordFields,
  order: z.int(),
  fromDay: FromDay,
  elements: SceneElements.optional(),
  /** The length of a part that was split off with no shots, and has no day. */
  waitingMinutes: z.int().optional(),
  /** A day went by without it. */
  owed: z.literal(true).optional(),
});
export type Scene = z.infer<typeof Scene>;

/** "11 Miller House". */
export function sceneName({ number, title }: Pick<Scene, 'number' | 'title'>): string {
  return title ? [number, title].filter(Boolean).join(' ') : `Scene ${number ?? ''}`.trim();
}

export const scenes = defineCollection({
  scope: 'project',
  noun: 'scene',
  schema: Scene,
  references: { characterIds: 'characters', extraIds: 'people', locationId: 'projectLocations' },
});

export const SceneShotFields = ShotFields.omit({ blockId: true, lastChance: true }).extend({ sceneId: Id });

/** What a shot takes along from day to day. */
export const TravellingShot = Shot.pick({
  id: true,
  sharedWithIds: true,
  carriedFromShootId: true,
  carriedFromShotId: true,
  carriedFromDate: true,
  carriedVia: true,
  earlierTakes: true,
}).extend(SceneShotFields.omit({ sceneId: true }).shape);
export type TravellingShot = z.infer<typeof TravellingShot>;

/** A shot that is on no day. */
export const SceneShot = TravellingShot.extend({ ...recordFields, sceneId: Id, movedTo: Shot.shape.movedTo });

export const sceneShots = defineCollection({
  scope: 'project',
  noun: 'shot',
  schema: SceneShot,
  references: { sceneId: 'scenes' },
});

/** A scene's block on a day, as the project knows it, so that nobody must open every day to see where the scenes stand. */
export const Strip = z.object({
  ...recordFields,
  sceneId: Id,
  shootId: Id,
  blockId: Id,
  order: z.int(),
  minutes: Minutes,
  /** How long it took, once it is shot. */
  shotMinutes: z.int().optional(),
  /** Its block has started on set, though no shot may be done yet. */
  started: z.literal(true).optional(),
  progress: oneOf(['to_shoot', 'begun', 'shot', 'moved', 'dropped']),
});
export type Strip = z.infer<typeof Strip>;

export const strips = defineCollection({ scope: 'project', noun: 'strip', schema: Strip });
