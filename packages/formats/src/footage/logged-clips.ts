import {
  type Clip,
  clipsOfTake,
  type Day,
  editorLog,
  framesPerSecond,
  framesToTimecode,
  groupBy,
  type LoggedTake,
  namedClips,
  plainLine,
  reelIn,
  SECOND,
  type Shoot,
  sortBy,
  type TimecodeRate,
  takeLength,
  timecodeRate,
  timecodeToFrames,
  withoutExtension,
} from '@shootday/core';

/** A clip as an editing program is told of it. */
export interface LoggedClip {
  name: string;
  shoot: Shoot;
  /** Missing while no card has been read. */
  file?: Clip;
  /** Missing for a clip that is of no take. */
  logged?: LoggedTake;
  /** The scene's bare number, or else its title. */
  scene?: string;
  notes: string;
  camera?: string;
  reel?: string;
  sound: boolean;
  channels: number;
  rate: TimecodeRate;
  /** In frames since midnight. */
  start: number;
  frames: number;
}

export interface Footage {
  title: string;
  /** The commonest rate of its pictures. */
  rate: TimecodeRate;
  /** In script order, and then those of no take. */
  clips: LoggedClip[];
}

const rateOf = ({ frameRate, timecode }: Clip, otherwise: number): TimecodeRate =>
  timecodeRate(frameRate ?? otherwise, timecode?.includes(';'));

function commonestRate(clips: readonly Clip[], otherwise: number): TimecodeRate {
  const rated = clips.filter(({ frameRate }) => frameRate);
  const pictures = rated.filter(({ sound }) => !sound);
  const rates = (pictures.length > 0 ? pictures : rated).map((clip) => rateOf(clip, otherwise));
  const [commonest] = sortBy([...groupBy(rates, (rate) => JSON.stringify(rate)).values()], ({ length }) => -length);
  return commonest?.[0] ?? timecodeRate(otherwise);
}

const framesIn = (seconds: number, rate: TimecodeRate): number => Math.round(seconds * framesPerSecond(rate));

function ofFile(shoot: Shoot, file: Clip, usual: TimecodeRate, logged?: LoggedTake): LoggedClip {
  const rate = file.frameRate || file.timecode ? rateOf(file, framesPerSecond(usual)) : usual;
  const disagrees = file.circled && !logged?.take.approved;
  return {
    name: withoutExtension(file.name),
    shoot,
    file,
    logged,
    scene: logged && (logged.sceneNumber ?? logged.scene),
    notes: plainLine(logged?.notes, disagrees && 'Circled on the recorder'),
    camera: file.camera,
    reel: file.reel ?? reelIn(file.name) ?? file.card,
    sound: !!file.sound,
    channels: file.channels ?? (file.sound ? 1 : 0),
    rate,
    start: file.timecode ? timecodeToFrames(file.timecode, rate) : framesIn(file.timeReference ?? 0, rate),
    frames: Math.max(1, framesIn(file.seconds, rate)),
  };
}

/** Before any card is read, the names are those from the set, and each starts at zero. */
function ofNames(day: Day, logged: LoggedTake, rate: TimecodeRate): LoggedClip[] {
  const { take, shot } = logged;
  const named = namedClips(day, take);
  if (named.length === 0) named.push({ name: `${shot.label}-${take.number}` });
  return named.map(({ name, camera, card }) => {
    const sound = camera ? !!camera.sound : !!take.wildTrack || /\.wav$/i.test(name);
    return {
      name,
      shoot: day.shoot,
      logged,
      scene: logged.sceneNumber ?? logged.scene,
      notes: logged.notes,
      camera: camera?.name,
      reel: card ?? reelIn(name),
      sound,
      channels: Number(sound),
      rate,
      start: 0,
      frames: Math.max(1, Math.floor(takeLength(take, 0) / SECOND)) * rate.timebase,
    };
  });
}

function clipsOfDay(day: Day, rate: TimecodeRate): LoggedClip[] {
  const { takes } = editorLog(day);
  if (day.clips.size === 0) return takes.flatMap((logged) => ofNames(day, logged, rate));
  const ofTakes = takes.flatMap((logged) =>
    clipsOfTake(day, logged.take).map((file) => ofFile(day.shoot, file, rate, logged)),
  );
  const listed = new Set(ofTakes.map(({ file }) => file));
  const others = sortBy(
    day.clips.all().filter((file) => !listed.has(file)),
    ({ camera }) => camera,
    ({ name }) => name,
  );
  return [...ofTakes, ...others.map((file) => ofFile(day.shoot, file, rate))];
}

const padded = (text: string): string => text.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

/** 9, A10, 10, 10A: a letter before a scene's number puts it ahead of that scene. */
function sceneOrder(number: string): string {
  const [, before, rest = number] = /^([A-Z]{1,2})(\d.*)$/i.exec(number) ?? [];
  return `${padded(rest)} ${before ?? '~'}`;
}

/** Scenes and shots that have no number keep the order of their days. */
function inScriptOrder(clips: readonly LoggedClip[]): LoggedClip[] {
  const scenes = sortBy(
    [...groupBy(clips, ({ scene }) => scene).values()],
    ([first]) => (first?.logged?.sceneNumber ? 0 : first?.logged ? 1 : 2),
    ([first]) => sceneOrder(first?.logged?.sceneNumber ?? ''),
  );
  const labelOf = ({ logged }: LoggedClip): string => logged?.shot.label ?? '';
  return scenes.flatMap((scene) =>
    scene.every((clip) => /\d|^[A-Z]$/.test(labelOf(clip))) ? sortBy(scene, (clip) => padded(labelOf(clip))) : scene,
  );
}

/** A card that stayed in its camera overnight is read on both days, and each clip is of a take on only one. */
function eachFileOnce(clips: readonly LoggedClip[]): LoggedClip[] {
  const copies = groupBy(clips, (clip) => (clip.file ? [clip.camera, clip.name, clip.file.startedAt].join() : clip));
  const kept = new Set([...copies.values()].map((same) => same.find(({ logged }) => logged) ?? same[0]));
  return clips.filter((clip) => clip.logged || kept.has(clip));
}

/** `frameRate` serves where no clip gives one. */
export function loggedFootage(title: string, days: readonly Day[], frameRate: number): Footage {
  const rate = commonestRate(
    days.flatMap((day) => day.clips.all()),
    frameRate,
  );
  return { title, rate, clips: inScriptOrder(eachFileOnce(days.flatMap((day) => clipsOfDay(day, rate)))) };
}

export const startTimecode = ({ start, rate }: LoggedClip): string => framesToTimecode(start, rate);
/** The frame after its last. */
export const endTimecode = ({ start, frames, rate }: LoggedClip): string => framesToTimecode(start + frames, rate);

/** The clips by the name of their bin. */
export function sceneBins({ clips }: Footage): Map<string, LoggedClip[]> {
  return groupBy(clips, ({ logged }) =>
    logged?.sceneNumber ? `Scene ${logged.sceneNumber}` : logged?.scene || 'Not logged',
  );
}

/** The pictures of each approved take from its first camera, in script order. */
export function approvedPictures({ clips }: Footage): LoggedClip[] {
  const pictures = clips.filter(({ logged, sound }) => logged?.take.approved && !sound);
  return [...groupBy(pictures, ({ logged }) => logged?.take).values()].flatMap((ofTake) =>
    ofTake.filter(({ camera, file }, index) => index === 0 || (file && camera === ofTake[0]?.camera)),
  );
}

/** The whole frames that a clip fills in a sequence. */
export function framesAt({ frames, rate }: LoggedClip, sequence: TimecodeRate): number {
  const scale = ({ timebase, ntsc }: TimecodeRate): number => timebase * (ntsc ? 1000 : 1001);
  return Math.max(1, Math.floor((frames * scale(sequence)) / scale(rate)));
}
