import {
  clipNames,
  clipsOfTake,
  type Day,
  editorLog,
  type LoggedTake,
  SECOND,
  shotOutcome,
  takeLength,
  takeVerdict,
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
      'Scene number',
      'Timecode',
    ],
    ...rows.map(({ scene, sceneNumber, shot, take, notes }) => [
      scene,
      shot.label,
      shot.description,
      take?.number,
      take?.approved ? 'Yes' : '',
      take && takeVerdict(take),
      take && clipNames(day, take).join('; '),
      notes,
      timeCell(day.shoot, take?.rolledAt),
      take?.cutAt && Math.round(takeLength(take, 0) / SECOND),
      shotOutcome(shot),
      owedIds.has(shot.id) ? 'Yes' : '',
      sceneNumber,
      take && clipsOfTake(day, take)[0]?.timecode,
    ]),
  ]);
}
