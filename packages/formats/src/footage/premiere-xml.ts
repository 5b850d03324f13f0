import { framesToTimecode, plainLine, type TimecodeRate, takeVerdict } from '@shootday/core';
import { approvedPictures, type Footage, framesAt, type LoggedClip, sceneBins } from './logged-clips';
import { urlPath, writeXml, type XmlElement, type XmlOptions } from './xml';

/** A clip at a place on a timeline: its own, or the sequence's. */
interface Item {
  id: string;
  clip: LoggedClip;
  /** Of its master clip and its file. */
  number: number;
  start: number;
  /** Its place among the clips of each of its tracks, from 1. */
  placeOn(track: number): number;
  frames: number;
  /** The file is described where it first stands, and named by its id after that. */
  file?: XmlElement;
}

const flag = (value: boolean | undefined): string => (value ? 'TRUE' : 'FALSE');
const rateOf = ({ timebase, ntsc }: TimecodeRate): XmlElement => ({ timebase, ntsc: flag(ntsc) });
const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index + 1);

function timecodeOf(frame: number, rate: TimecodeRate): XmlElement {
  return {
    rate: rateOf(rate),
    string: framesToTimecode(frame, rate),
    frame,
    displayformat: rate.dropFrame ? 'DF' : 'NDF',
  };
}

function pictureOf(rate: TimecodeRate, file: LoggedClip['file']): XmlElement {
  return { samplecharacteristics: { rate: rateOf(rate), width: file?.width ?? 1920, height: file?.height ?? 1080 } };
}

function fileOf(clip: LoggedClip, options: XmlOptions): XmlElement {
  const { file, rate, reel, channels } = clip;
  const audio = upTo(channels).map((sourcechannel) => ({
    samplecharacteristics: { depth: 16, samplerate: file?.sampleRate ?? 48_000 },
    channelcount: 1,
    layout: 'mono',
    audiochannel: { sourcechannel, channellabel: 'discrete' },
  }));
  return {
    name: file?.name ?? clip.name,
    pathurl: file && `file://localhost${urlPath(clip, options)}`,
    rate: rateOf(rate),
    duration: clip.frames,
    timecode: { ...timecodeOf(clip.start, rate), reel: reel && { name: reel } },
    media: { video: clip.sound ? undefined : pictureOf(rate, file), audio },
  };
}

/** Track 0 is the picture, and the others are its channels of sound. */
const tracksOf = ({ sound, channels }: LoggedClip): number[] => [...(sound ? [] : [0]), ...upTo(channels)];
const trackOf = (track: number): XmlElement => ({ mediatype: track > 0 ? 'audio' : 'video', trackindex: track || 1 });

function clipItem(
  { id, clip, number, start, frames, placeOn, file }: Item,
  track: number,
  rate: TimecodeRate,
): XmlElement {
  const tracks = tracksOf(clip);
  return {
    '@id': `${id}-${track}`,
    masterclipid: `masterclip-${number}`,
    name: clip.name,
    duration: frames,
    rate: rateOf(rate),
    start,
    end: start + frames,
    in: 0,
    out: frames,
    file: { '@id': `file-${number}`, ...(track === tracks[0] && file) },
    sourcetrack: track > 0 ? trackOf(track) : undefined,
    link:
      tracks.length > 1
        ? tracks.map((other) => ({ linkclipref: `${id}-${other}`, ...trackOf(other), clipindex: placeOn(other) }))
        : undefined,
  };
}

function mediaOf(items: readonly Item[], rate: TimecodeRate, format?: XmlElement): XmlElement {
  const on = (track: number): XmlElement[] =>
    items.filter(({ clip }) => tracksOf(clip).includes(track)).map((item) => clipItem(item, track, rate));
  const pictures = on(0);
  const channels = upTo(Math.max(0, ...items.map(({ clip }) => clip.channels)));
  return {
    video: pictures.length > 0 ? { format, track: { clipitem: pictures } } : undefined,
    audio: channels.length > 0 ? { track: channels.map((channel) => ({ clipitem: on(channel) })) } : undefined,
  };
}

function masterClip(clip: LoggedClip, number: number, options: XmlOptions): XmlElement {
  const { name, frames, rate, logged } = clip;
  return {
    '@id': `masterclip-${number}`,
    masterclipid: `masterclip-${number}`,
    ismasterclip: 'TRUE',
    name,
    duration: frames,
    rate: rateOf(rate),
    media: mediaOf(
      [{ id: `clipitem-${number}`, clip, number, start: 0, frames, placeOn: () => 1, file: fileOf(clip, options) }],
      rate,
    ),
    logginginfo: logged && {
      description: logged.shot.description,
      scene: clip.scene,
      shottake: `${logged.shot.label}-${logged.take.number}`,
      lognote: plainLine(takeVerdict(logged.take), clip.notes),
      good: flag(logged.take.approved),
    },
  };
}

/** Final Cut Pro 7's XML, which Premiere imports: a bin for each scene, and a sequence of the approved takes. */
export function writePremiereXml(footage: Footage, options: XmlOptions): string {
  const { title, rate, clips } = footage;
  const numbers = new Map(clips.map((clip, index) => [clip, index + 1]));
  const numberOf = (clip: LoggedClip): number => numbers.get(clip) ?? 0;
  let duration = 0;
  const approved = approvedPictures(footage).map((clip, index, all): Item => {
    const placeOn = (track: number): number =>
      all.slice(0, index + 1).filter(({ channels }) => channels >= track).length;
    const [number, frames] = [numberOf(clip), framesAt(clip, rate)];
    duration += frames;
    return { id: `approved-${number}`, clip, number, start: duration - frames, frames, placeOn };
  });
  const bin = [...sceneBins(footage)].map(([name, inBin]) => ({
    name,
    children: { clip: inBin.map((clip) => masterClip(clip, numberOf(clip), options)) },
  }));
  const sequence = approved[0] && {
    '@id': 'sequence-1',
    name: 'Approved takes',
    duration,
    rate: rateOf(rate),
    timecode: timecodeOf(0, rate),
    media: mediaOf(approved, rate, pictureOf(rate, approved[0].clip.file)),
  };
  return writeXml('xmeml', { '@version': 4, project: { name: title, children: { bin, sequence } } });
}
