import { takeFlags, takeVerdict } from '@shootday/core';
import { type CsvCell, writeBareCsv } from '../export/write-csv';
import { endTimecode, type Footage, type LoggedClip, startTimecode } from './logged-clips';

const COLUMNS: Record<string, (clip: LoggedClip) => CsvCell> = {
  'File Name': ({ file, name }) => file?.name ?? name,
  'Start TC': (clip) => clip.file && startTimecode(clip),
  'End TC': (clip) => clip.file && endTimecode(clip),
  Scene: ({ scene }) => scene,
  Shot: ({ logged }) => logged?.shot.label,
  Take: ({ logged }) => logged?.take.number,
  'Good Take': ({ logged }) => (logged?.take.approved ? 1 : undefined),
  'Camera #': ({ sound, camera }) => (sound ? undefined : camera),
  'Roll Card #': ({ sound, reel }) => (sound ? undefined : reel),
  'Sound Roll #': ({ sound, reel }) => (sound ? reel : undefined),
  Description: ({ logged }) => logged?.shot.description,
  Comments: ({ notes }) => notes,
  Keywords: ({ logged }) => logged && [takeVerdict(logged.take) ?? [], takeFlags(logged.take)].flat().join(','),
};

/** Metadata for clips that are already in Resolve's media pool. */
export function writeResolveCsv({ clips }: Footage): string {
  return writeBareCsv([Object.keys(COLUMNS), ...clips.map((clip) => Object.values(COLUMNS).map((cell) => cell(clip)))]);
}
