import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Order, recordFields } from '../records/fields';
import { BlockFields } from '../schedule/block';
import { ShotFields } from '../schedule/shot';
import { LocationFields } from '../shoots/location';

/** What a scene and a shot are, apart from any day. */
export const SceneFields = BlockFields.omit({
  order: true,
  plannedStart: true,
  locationId: true,
  fixed: true,
  mustEndBy: true,
});
export const LooseShot = ShotFields.omit({ blockId: true, order: true, lastChance: true });

export const LooseScene = SceneFields.extend({ location: LocationFields.optional(), shots: z.array(LooseShot) });
export type LooseScene = z.infer<typeof LooseScene>;

export const UnscheduledScene = LooseScene.extend({ ...recordFields, projectId: Id.optional(), order: Order });
export type UnscheduledScene = z.infer<typeof UnscheduledScene>;

export const unscheduledScenes = defineCollection({
  scope: 'workspace',
  noun: 'unscheduled scene',
  schema: UnscheduledScene,
  references: { projectId: 'projects' },
});
