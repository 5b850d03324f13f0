import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Flag, Id, Instant, Name, recordFields } from '../records/fields';
import { deriveId } from '../records/ids';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { orBlank } from '../records/typed';
import { fold } from '../text';

export const CountedName = Name.regex(/\d/, 'must have a number in it, such as A001C001');

export const CameraFields = z.object({
  name: Name,
  sound: Flag.optional().describe('It is a sound recorder.'),
  firstClip: CountedName.optional().describe('Without it, its files are named after the slate, such as 4AT01.'),
  card: Name.optional().describe('Its first card, where a clip’s name does not give that.'),
});

export const TypedCamera = z.object({ name: Name, firstClip: orBlank(CountedName) });

/** A camera or a sound recorder. */
export const Camera = CameraFields.extend({
  ...recordFields,
  /** When it joined a day that already had takes. */
  since: Instant.optional(),
});
export type Camera = z.infer<typeof Camera>;

export const cameras = defineCollection({ scope: 'shoot', noun: 'camera', schema: Camera });

/** What was said of a camera, for one take or from a moment on. Its counter follows from these and the takes. */
export const CameraChange = z.object({
  ...recordFields,
  cameraId: Id,
  at: Instant.optional(),
  takeId: Id.optional(),
  clip: CountedName.optional(),
  card: Name.optional(),
  newCard: z.literal(true).optional(),
  sittingOut: Flag.optional(),
});
export type CameraChange = z.infer<typeof CameraChange>;

export const cameraChanges = defineCollection({
  scope: 'shoot',
  noun: 'change of card or counter',
  schema: CameraChange,
  references: { cameraId: 'cameras' },
});

/** Two phones that each add one camera with no signal give it one id, so that what either then says of it holds. */
export function newCameraId({ shoot, cameras }: Day, name: string): string {
  let id = deriveId(shoot.id, 'camera', fold(name));
  while (cameras.getEvenRemoved(id)) id = deriveId(id);
  return id;
}

/** "Camera A", for a camera that goes by a letter. */
export function cameraTitle(name: string): string {
  return /^[A-Z]$/i.test(name) ? `Camera ${name}` : name;
}

export function orderedCameras(day: Day): Camera[] {
  return sortBy(day.cameras.all(), ({ sound }) => Number(!!sound), 'name');
}
