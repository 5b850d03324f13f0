import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Minutes, Name, recordFields } from '../records/fields';
import { ShotFields } from '../schedule/shot';

/** What holds from one event to the next. Names, times and pictures belong to a single one. */
export const ListedShot = ShotFields.pick({ label: true, description: true, plannedMinutes: true, mustGet: true });

export const ShotListFields = z.object({
  name: Name,
  scenes: z
    .array(z.object({ title: Name, minutes: Minutes, shots: z.array(ListedShot).max(2000) }))
    .min(1, 'must hold at least one shot')
    .max(500),
});
export type ShotListFields = z.infer<typeof ShotListFields>;

export const shotLists = defineCollection({
  scope: 'workspace',
  noun: 'shot list',
  schema: ShotListFields.extend(recordFields),
});
