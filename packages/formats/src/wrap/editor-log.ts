import {
  type Day,
  editorLog,
  type FrameRate,
  type LoggedTake,
  SECOND,
  shotOutcome,
  takeLength,
  takeVerdict,
  toIso,
} from '@shootday/core';
import { writeCsv } from '../export/write-csv';
import { timeCell } from './time-cell';

/** A row for each take, and one for each shot that has none. */
export function editorLogCsv(day: Day): string {
  const { shots, takes, owed } = editorLog(day);
  const owedIds = new Set(owed.map(({ shot }) => shot.id));
  const unslated = shots.filter(({ shot }) => day.takes.where('shotId', shot.id).length === 0);
  const rows: (Partial<LoggedTake> & Pick<LoggedTake, 'scene' | 'shot'>)[] = [...takes, ...unslated];
  return writeCsv([
    [
      'Scene',
      'Shot',
      'Description',
      'Take',
      'Approved',
      'Verdict',
      'Clips',
      'Notes',
      'Rolled (phone time)',
      'Seconds',
      'Shot status',
      'Owed',
    ],
    ...rows.map(({ scene, shot, take, notes }) => [
      scene,
      shot.label,
      shot.description,
      take?.number,
      take?.approved ? 'Yes' : '',
      take && takeVerdict(take),
      take?.clips?.join('; '),
      notes,
      timeCell(day.shoot, take?.rolledAt),
      take?.cutAt && Math.round(takeLength(take, 0) / SECOND),
      shotOutcome(shot),
      owedIds.has(shot.id) ? 'Yes' : '',
    ]),
  ]);
}

/** The format has no quoting, so a tab or a line break in a value becomes a space. */
function aleLine(values: readonly (string | number | undefined)[]): string {
  return values.map((value = '') => String(value).replace(/[\s\u0085]+/g, ' ')).join('\t');
}

const fromZero = (milliseconds: number): string => `${toIso(milliseconds).slice(11, 19)}:00`;

/**
 * An Avid Log Exchange file with a line for each clip.
 * The format needs a Start and an End. They count from zero, since a phone's clock is not camera timecode.
 */
export function editorLogAle(day: Day, frameRate: FrameRate): string {
  const clips = editorLog(day).takes.flatMap(({ scene, shot, take, notes }) =>
    (take.clips?.length ? take.clips : [`${shot.label}-${take.number}`]).map((name) => [
      name,
      'V',
      fromZero(0),
      fromZero(Math.max(SECOND, takeLength(take, 0))),
      scene,
      shot.label,
      take.number,
      take.approved ? 'Y' : 'N',
      takeVerdict(take),
      day.shoot.date,
      timeCell(day.shoot, take.rolledAt),
      shot.description,
      notes,
    ]),
  );
  return [
    ['Heading'],
    ['FIELD_DELIM', 'TABS'],
    ['VIDEO_FORMAT', '1080'],
    ['AUDIO_FORMAT', '48khz'],
    ['FPS', frameRate],
    [],
    ['Column'],
    [
      'Name',
      'Tracks',
      'Start',
      'End',
      'Scene',
      'Shot',
      'Take',
      'Circled',
      'Verdict',
      'Shoot Date',
      'Phone Time',
      'DESCRIPT',
      'COMMENTS',
    ],
    [],
    ['Data'],
    ...clips,
    [],
  ]
    .map(aleLine)
    .join('\r\n');
}
