import {
  ClipFields,
  deriveId,
  FRAME_RATES,
  framesPerSecond,
  framesToTimecode,
  Instant,
  instantOfWallTime,
  Refusal,
  reelIn,
  type Shoot,
  sortBy,
  sum,
  TIMECODE,
  timecodeRate,
  timecodeToFrames,
  toIso,
  validate,
} from '@shootday/core';
import type { AudioTrack, GeneralTrack, MediaInfo, OtherTrack, Track, VideoTrack } from 'mediainfo.js';
import { cardAndCamera } from './cards';
import { readRecorderNotes } from './ixml';
import { readBytes, readTracks } from './read-tracks';

export interface CardFile {
  file: File;
  /** From the folder that was dropped. */
  path: string;
}

/** Two cameras may write files of one name, size and time, so some of what is in a file goes into its id. */
const SAMPLE_BYTES = 1024;

const asName = (text: string | undefined): string | undefined => text?.trim().slice(0, 200) || undefined;

/** A MOV's date claims to be UTC, and an MXF's or a WAV's has no zone. The matcher copes with either being untrue. */
function recordedAt({ Recorded_Date, Encoded_Date }: GeneralTrack, timeZone: string): string | undefined {
  const [, date, time, zone] =
    /(\d{4}\D\d\d\D\d\d)[ T](\d\d\D\d\d\D\d\d)(?:\.\d+)?( UTC|Z|[+-]\d\d:?\d\d)?/.exec(
      `${Encoded_Date} ${Recorded_Date}`,
    ) ?? [];
  const wall = `${date?.replace(/\D/g, '-')}T${time?.replace(/\D/g, ':')}`;
  const instant = Instant.safeParse(wall + (zone?.replace(' UTC', 'Z').replace(/(\d\d)(\d\d)/, '$1:$2') ?? 'Z')).data;
  return instant && !zone ? instantOfWallTime(wall, timeZone) : instant;
}

/** A phone's rate wanders a little around the one that it was set to. */
function nearestUsualRate(measured: number): number {
  const near = FRAME_RATES.map(Number).filter((rate) => Math.abs(rate - measured) < rate / 100);
  return sortBy(near, (rate) => Math.abs(rate - measured))[0] ?? measured;
}

function pictureFields(video: VideoTrack, track: OtherTrack | undefined): Partial<ClipFields> {
  const frameRate = video.FrameRate && video.FrameRate >= 1 ? nearestUsualRate(video.FrameRate) : undefined;
  const fields = { frameRate, width: video.Width, height: video.Height, reel: asName(track?.Title) };
  const start = track?.TimeCode_FirstFrame ?? video.TimeCode_FirstFrame ?? '';
  if (!frameRate || !TIMECODE.test(start)) return fields;
  // At 50 and 59.94, many cameras count timecode in pairs of frames.
  const own = timecodeRate(frameRate, start.includes(';'));
  const counted = timecodeRate(track?.FrameRate || frameRate, own.dropFrame);
  const frames = Math.round((timecodeToFrames(start, counted) * own.timebase) / counted.timebase);
  return { ...fields, timecode: framesToTimecode(frames, own) };
}

async function soundFields(file: Blob, general: GeneralTrack, audio: AudioTrack): Promise<Partial<ClipFields>> {
  const notes = general.Format === 'Wave' ? await readRecorderNotes(file, general.Description) : {};
  const frameRate = ClipFields.shape.frameRate.safeParse(Number(notes.frameRate?.toFixed(3))).data;
  const timeReference = ClipFields.shape.timeReference.safeParse(audio.Delay).data;
  const rate = frameRate === undefined ? undefined : timecodeRate(frameRate, notes.dropFrame);
  return {
    frameRate,
    timeReference,
    timecode:
      rate && timeReference !== undefined
        ? framesToTimecode(Math.round(timeReference * framesPerSecond(rate)), rate)
        : undefined,
    reel: asName(notes.tape),
    slateScene: asName(notes.scene),
    slateTake: asName(notes.take),
    circled: notes.circled || undefined,
  };
}

/** Reads what a file says of itself, from the few parts of it that hold that. The same file always gets the same id. */
export async function readClip(
  mediaInfo: MediaInfo,
  { file, path }: CardFile,
  shoot: Pick<Shoot, 'id' | 'timeZone'>,
): Promise<ClipFields> {
  const all = await readTracks(mediaInfo, file);
  const tracks = <Kind extends Track>(kind: Kind['@type']): Kind[] =>
    all.filter((track): track is Kind => track['@type'] === kind);
  const [general] = tracks<GeneralTrack>('General');
  const [video] = tracks<VideoTrack>('Video');
  const audio = tracks<AudioTrack>('Audio');
  const seconds = (video ?? audio[0])?.Duration;
  if (!general || !seconds) throw new Refusal('invalid', 'It has no picture or sound. It may be damaged.');

  const timecodeTrack = tracks<OtherTrack>('Other').find((track) => track.TimeCode_FirstFrame);
  const own = video ? pictureFields(video, timecodeTrack) : await soundFields(file, general, audio[0] as AudioTrack);
  const { card, camera } = cardAndCamera(path, !video);
  const stamp = recordedAt(general, shoot.timeZone);
  return validate(ClipFields, {
    ...own,
    id: deriveId(
      shoot.id,
      file.name,
      file.size,
      stamp ?? '',
      ...(await readBytes(file, Math.floor(file.size / 2), SAMPLE_BYTES)),
    ),
    name: file.name,
    camera: asName(camera),
    card: asName(card),
    path,
    sound: !video,
    // A card's own date for a file is when it was closed.
    startedAt: stamp ?? toIso(Math.max(0, Math.round(file.lastModified - seconds * 1000))),
    seconds,
    reel: own.reel ?? reelIn(file.name) ?? asName(general.PackageName),
    channels: sum(audio, ({ Channels = 0 }) => Channels),
    sampleRate: audio[0]?.SamplingRate,
  });
}
