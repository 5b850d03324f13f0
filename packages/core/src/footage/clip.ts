import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Flag, Id, Instant, Name, numberBetween, oneOf, recordFields, textUpTo, wholeNumber } from '../records/fields';
import { fold } from '../text';
import type { Camera } from './camera';
import { TIMECODE } from './timecode';

export const MAX_CLIPS = 5000;

export const ClipFields = z.object({
  id: Id,
  name: Name.describe('The file’s name.'),
  camera: Name.describe('Clips with the same camera share a clock.'),
  startedAt: Instant,
  seconds: numberBetween(0, 86_400),
  sound: Flag.optional().describe('It has no picture. The default goes by its name and its camera.'),
  card: Name.optional(),
  path: textUpTo(1000).optional().describe('From the folder that holds the cards, with the file’s name.'),
  reel: Name.optional(),
  frameRate: numberBetween(1, 1000).optional(),
  timecode: textUpTo(12).regex(TIMECODE, 'must be such as 09:41:07:12, or 09:41:07;12 for drop-frame').optional(),
  timeReference: numberBetween(0, 86_500).optional().describe('A WAV’s start, in seconds since midnight.'),
  width: wholeNumber(1, 100_000).optional(),
  height: wholeNumber(1, 100_000).optional(),
  channels: wholeNumber(0, 128).optional(),
  sampleRate: wholeNumber(1, 1_000_000).optional(),
  slateScene: Name.optional().describe('The scene or shot that was typed on the recorder.'),
  slateTake: Name.optional(),
  circled: Flag.optional().describe('It was circled on the recorder.'),
});
export type ClipFields = z.infer<typeof ClipFields>;

export const Clip = ClipFields.extend({
  ...recordFields,
  addedAt: Instant,
  /** What a person said: a take's id, or that it is of no take. */
  chosen: z.union([Id, z.literal('none')]).optional(),
  /** A sure match. This and the next two are derived. */
  takeId: Id.optional(),
  matchedBy: oneOf(['hand', 'name', 'slate', 'time']).optional(),
  /** A doubtful match. */
  offeredTakeId: Id.optional(),
});
export type Clip = z.infer<typeof Clip>;

export const clips = defineCollection({
  scope: 'shoot',
  noun: 'clip',
  schema: Clip,
  afterLock: true,
  problem: ({ name, timecode, frameRate }) =>
    timecode && frameRate && Number(timecode.slice(9)) >= Math.round(frameRate)
      ? `${name} cannot start at ${timecode} at ${frameRate} frames a second.`
      : undefined,
});

export function isFromCamera(clip: Clip, camera: Camera): boolean {
  return fold(clip.camera) === fold(camera.name);
}
