import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Take } from '../takes/take';
import { type Camera, cameraTitle } from './camera';
import { type Clip, isFromCamera } from './clip';
import { clipKey, isSamePattern, withoutExtension } from './clip-names';
import { type CountedClip, countedClips } from './counters';
import { overlap } from './fit';
import { spanOfTake, takesInOrderRolled } from './spans';
import type { CameraTrack } from './tracks';

/** The clips that are matched to a take. Sound comes last. */
export function clipsOfTake(day: Day, take: Take): Clip[] {
  return sortBy(day.clips.where('takeId', take.id), ({ sound }) => Number(!!sound), 'camera', 'name');
}

/** What the counters expect of a take, and no card has shown. */
function unfoundClips(day: Day, take: Take, found: readonly Clip[]): CountedClip[] {
  // A card's folder may not be named as its camera is. Each such stands for one camera of its kind.
  const strangers = found.filter((clip) => !day.cameras.all().some((camera) => isFromCamera(clip, camera)));
  const spare = new Map(strangers.map((clip) => [clip.camera, clip]));
  const takesSpare = (fits: (clip: Clip) => boolean): boolean =>
    spare.delete([...spare.values()].find(fits)?.camera ?? '');
  return countedClips(day, take)
    .filter(({ camera }) => !found.some((clip) => isFromCamera(clip, camera)))
    .filter(({ name }) => !takesSpare((clip) => isSamePattern(clip.name, name)))
    .filter(({ camera }) => !(camera.sound && takesSpare(({ sound }) => !!sound)));
}

export interface NamedClip {
  name: string;
  camera?: Camera;
  card?: string;
}

/** A take's clips by the best that is known of each: the file, or else a typed name, or else the counter. */
export function namedClips(day: Day, take: Take): NamedClip[] {
  const found = clipsOfTake(day, take);
  const typed = (take.clips ?? []).filter((name) => !found.some((clip) => clipKey(clip.name) === clipKey(name)));
  return [
    ...found.map(({ name }) => ({ name: withoutExtension(name) })),
    ...typed.map((name) => ({ name })),
    ...unfoundClips(day, take, found).filter((counted) => !typed.some((name) => isSamePattern(name, counted.name))),
  ];
}

export function clipNames(day: Day, take: Take): string[] {
  return namedClips(day, take).map(({ name }) => name);
}

export interface MissingFootage {
  take: Take;
  /** Such as "Camera B (B002C004)", "picture" or "sound". */
  lacks: string[];
  /** Clips that are not matched to it, and may yet hold it. */
  mayBeIn: Clip[];
}

function lacksOf(day: Day, take: Take): string[] {
  const found = clipsOfTake(day, take);
  const unfound = unfoundClips(day, take, found);
  const accountedFor = (sound: boolean): boolean =>
    [...found, ...unfound.map(({ camera }) => camera)].some((each) => !!each.sound === sound);
  // A recorder that was set up says for itself which takes it rolled on.
  const expectsSound = day.clips.where('sound', true).length > 0 && day.cameras.where('sound', true).length === 0;
  const typed = (take.clips ?? []).filter(
    (name) => ![...found, ...unfound].some((clip) => isSamePattern(clip.name, name)),
  );
  return [
    ...(take.wildTrack || accountedFor(false) || typed.length > 0 ? [] : ['picture']),
    ...typed,
    ...unfound.map(({ camera, name }) => `${cameraTitle(camera.name)} (${name})`),
    ...(take.noSound || accountedFor(true) || !(expectsSound || take.wildTrack) ? [] : ['sound']),
  ];
}

/** The approved takes that are not all on the cards that have been read. */
export function missingFootage(day: Day, tracks: readonly CameraTrack[]): MissingFootage[] {
  const placed = tracks.flatMap(({ clock, clips }) => (clock ? clips : []));
  return takesInOrderRolled(day).flatMap((take) => {
    const lacks = take.approved ? lacksOf(day, take) : [];
    if (lacks.length === 0) return [];
    const span = spanOfTake(take);
    const rolling = placed.filter((each) => each.clip.takeId !== take.id && overlap(each, span) > span.seconds / 2);
    const mayBeIn = new Set([...day.clips.where('offeredTakeId', take.id), ...rolling.map(({ clip }) => clip)]);
    const unfound = unfoundClips(day, take, clipsOfTake(day, take)).map(({ camera }) => camera);
    const settled = day.cameras.all().filter((camera) => !unfound.includes(camera));
    const isSought = (clip: Clip): boolean =>
      unfound.length < lacks.length || !settled.some((camera) => isFromCamera(clip, camera));
    return { take, lacks, mayBeIn: [...mayBeIn].filter(isSought) };
  });
}

/** The approved takes that a camera has no clip of, where it was not set up, so that nobody said whether it rolled. */
export function unexplainedGaps(day: Day, tracks: readonly CameraTrack[]): { camera: string; takes: Take[] }[] {
  if (day.cameras.all().some(({ sound }) => !sound)) return [];
  const approved = takesInOrderRolled(day).filter(
    (take) => take.approved && clipsOfTake(day, take).some(({ sound }) => !sound),
  );
  return tracks.flatMap(({ camera, clock, clips }) => {
    const takes = approved.filter((take) => !clipsOfTake(day, take).some((clip) => clip.camera === camera));
    return clock && !clips[0]?.clip.sound && takes.length > 0 ? { camera, takes } : [];
  });
}
