import { spelling } from '../../sheets/headings';
import { SHOT_SIZE } from '../../sheets/trade-words';
import { hasDigit, oneOf } from '../../sheets/words';
import { clocksIn } from '../facts';
import type { Line } from '../line';
import type { Mapping } from '../reading';
import { saysSomething } from '../samples';
import { loneText } from '../sift-rows';

const headsNumbers = oneOf('number, id, shotnumber, shotid');

export const isCode = (label: string): boolean => label.length < 12 && hasDigit(label);

/** Beside a column of numbers, "Shot" may head the sizes or the descriptions. */
function findSizes(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const label = mapping.indexOf('label');
  const rows = lines.filter((line) => !loneText(line) && line.cells[label] !== headings[label]);
  const textsOf = (index: number): string[] => rows.flatMap(({ cells }) => cells[index] || []);
  const holdsCodes = (index: number): boolean =>
    textsOf(index).filter((text) => isCode(text) && !clocksIn(text)[0]).length * 2 > rows.length;
  const headed = headings.findIndex((heading, index) => !mapping[index] && headsNumbers(spelling(heading)));
  // Scenes' numbers would repeat.
  const standsBefore = !mapping[label - 1] && holdsCodes(label - 1) && new Set(textsOf(label - 1)).size === rows.length;
  const number = headed < 0 && standsBefore ? label - 1 : headed;
  const sizes = lines.filter(({ cells }) => SHOT_SIZE.test(cells[label] ?? ''));
  const codes = lines.filter(({ cells }) => isCode(cells[label] ?? ''));
  // A plain count of the rows changes when one is put in.
  const areOwn =
    holdsCodes(number) && !holdsCodes(label) && textsOf(number).some((text, at) => Number(text) !== at + 1);
  const isShotNumber =
    areOwn || (spelling(headings[number] ?? '').startsWith('shot') && codes.length * 2 < lines.length);
  const field = sizes[0] && sizes.length * 2 >= lines.length ? 'size' : isShotNumber && 'description';
  if (label < 0 || !field || mapping.includes(field)) return mapping;
  if (number >= 0) return mapping.with(label, field).with(number, 'label');
  // With no numbers, a "Moment" that no two rows share is the shot.
  const scene = mapping.includes('description') ? -1 : mapping.indexOf('sceneLabel');
  const areShots =
    lines.length > 1 &&
    new Set(lines.map(({ cells }) => cells[scene] ?? '').filter(saysSomething)).size === lines.length;
  return areShots ? mapping.with(label, field).with(scene, 'description') : mapping;
}

/** A total needs no set-up added, and a start and an end matter only as a pair that gives a missing length. */
function withoutSpareTimes(mapping: Mapping, headings: string[]): Mapping {
  const length = headings[mapping.indexOf('plannedMinutes')];
  const isSpan = length === undefined && mapping.includes('start') && mapping.includes('end');
  const spare = [
    ...(isSpan ? [] : ['start', 'end']),
    ...(isSpan || spelling(length ?? '').includes('total') ? ['setupMinutes'] : []),
  ];
  return mapping.map((field) => (spare.includes(field ?? '') ? undefined : field));
}

export function adjustShotColumns(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  return findSizes(withoutSpareTimes(mapping, headings), headings, lines);
}
