import { takeVerdict, writtenRate } from '@shootday/core';
import { timeCell } from '../wrap/time-cell';
import { endTimecode, type Footage, type LoggedClip, startTimecode } from './logged-clips';

export interface AleOptions {
  /** Clips that are linked in Avid have no tape, and a log that gave them one would not merge. */
  tape?: 'name' | 'reel';
  /** Only the clips at this frame rate. */
  only?: number;
}

const MAX_NAME_LENGTH = 32;

/** The format has no quoting, so a tab or a line break in a value becomes a space. */
function aleLine(values: readonly (string | number | undefined)[]): string {
  return values.map((value = '') => String(value).replace(/[\s\u0085]+/g, ' ')).join('\t');
}

function tracks({ sound, channels }: LoggedClip): string {
  return (sound ? '' : 'V') + Array.from({ length: channels }, (_, index) => `A${index + 1}`).join('');
}

type Columns = Record<string, (clip: LoggedClip) => string | number | undefined>;

const COLUMNS: Columns = {
  Name: ({ name }) => [...name].slice(0, MAX_NAME_LENGTH).join(''),
  Tracks: tracks,
  Start: startTimecode,
  End: endTimecode,
  'Source File': ({ file, name }) => file?.name ?? name,
  FPS: ({ rate }) => writtenRate(rate),
  Camera: ({ sound, camera }) => (sound ? undefined : camera),
  Camroll: ({ sound, reel }) => (sound ? undefined : reel),
  Soundroll: ({ sound, reel }) => (sound ? reel : undefined),
  Scene: ({ scene }) => scene,
  Shot: ({ logged }) => logged?.shot.label,
  Take: ({ logged }) => logged?.take.number,
  Circled: ({ logged }) => (logged?.take.approved ? 'Y' : 'N'),
  Verdict: ({ logged }) => logged && takeVerdict(logged.take),
  'Shoot Date': ({ shoot }) => shoot.date,
  'Phone Time': ({ shoot, logged }) => timeCell(shoot, logged?.take.rolledAt),
  DESCRIPT: ({ logged }) => logged?.shot.description,
  COMMENTS: ({ notes }) => notes,
};

/** An Avid Log Exchange file with a line for each clip. */
export function writeAle({ rate, clips }: Footage, { tape, only }: AleOptions): string {
  const columns: Columns = { ...COLUMNS, ...(tape && { Tape: (clip) => clip[tape] ?? clip.name }) };
  const listed = clips.filter((clip) => !only || writtenRate(clip.rate) === only);
  return [
    ['Heading'],
    ['FIELD_DELIM', 'TABS'],
    ['VIDEO_FORMAT', '1080'],
    ['AUDIO_FORMAT', '48khz'],
    ['FPS', only ?? writtenRate(rate)],
    [],
    ['Column'],
    Object.keys(columns),
    [],
    ['Data'],
    ...listed.map((clip) => Object.values(columns).map((cell) => cell(clip))),
    [],
  ]
    .map(aleLine)
    .join('\r\n');
}
