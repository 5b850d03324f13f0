import { groupBy } from '@shootday/core';
import { typeFromTitle } from '../sheets/choice-cells';
import { mentions } from '../sheets/words';
import { typedLine } from '../typed/lines';
import { minutesOfSlots } from './kinds/schedule-slots';
import { figureColumns, isTelling } from './samples';
import { loneText } from './sift-rows';
import type { Worksheet } from './worksheet';

export const SEPARATE_LISTS = 'lists';
export const PANELS = 'panels';
const headsRoom = mentions('stage, room, hall, studio, theat, auditorium, ballroom, tent');

/** A photographer's checklist may have a column for each part of the day. */
export const mayBeLists = ({ kind, mapping, lines, table }: Worksheet): boolean =>
  kind === 'shots' && !table.typed && mapping.length > 1 && figureColumns(lines.map(({ cells }) => cells)).length === 0;

/** Makes each cell a shot, in the scene that heads its column. */
export function readAsLists(sheet: Worksheet): void {
  const head = sheet.lines.find((line) => !loneText(line));
  const below = sheet.lines.filter(({ row }) => row > (head?.row ?? 0));
  sheet.mapping.fill(undefined).splice(0, 2, 'sceneLabel', 'description');
  sheet.unmatched.clear();
  sheet.lines = (head?.cells ?? []).flatMap((scene, column) =>
    below.flatMap(({ row, cells }) =>
      (cells[column] ?? '')
        .split('\n')
        .flatMap((text) => (text ? { row, cells: [scene, typedLine(text).text], values: {} } : [])),
    ),
  );
}

/** A storyboard's panels run across, each with its name over its caption. What repeats only holds a picture's place. */
export function readAsPanels(sheet: Worksheet): void {
  const panels = sheet.lines.flatMap(({ row, cells }) =>
    loneText({ cells }) && !loneText({ cells })?.includes('\n') ? [] : cells.map((text) => ({ row, text })),
  );
  sheet.mapping.fill(undefined).splice(0, 2, 'label', 'description');
  sheet.unmatched.clear();
  sheet.lines = [...groupBy(panels, ({ text }) => text).values()].flatMap(([panel, again]) => {
    const [label, ...caption] = panel?.text.split('\n') ?? [];
    return panel && label && !again ? { row: panel.row, cells: [label, caption.join('\n')], values: {} } : [];
  });
}

/** The name of the choice that a schedule's column has blocks of its own. */
export const ownBlocks = (index: number): string => `blocks in column ${index}`;

/** Makes a block of each cell under a room or a team. A cell alone in the first column may span them all. */
export function readAsBlocks(sheet: Worksheet): void {
  const columns = [...sheet.mapping.keys()].filter((index) => sheet.isConfirmed(ownBlocks(index)));
  const first = sheet.mapping.indexOf('sceneLabel');
  if (!columns.includes(first)) return;
  const areRooms = !sheet.has('location') && columns.some((index) => headsRoom(sheet.headings[index] ?? ''));
  sheet.lines = sheet.lines.flatMap((line) => {
    const filled = columns.filter((index) => isTelling(line.cells[index] ?? ''));
    const own = line.cells[first] ?? '';
    const spansAll = !sheet.table.emphasised || sheet.table.emphasised.has(own) || typeFromTitle(own, true) !== 'scene';
    if (!filled.length || (filled.every((index) => line.cells[index] === own) && (spansAll || filled[1]))) return line;
    const shared = line.cells.map((cell, index) => (columns.includes(index) ? '' : cell));
    return filled.flatMap((index) => {
      // A cell that is merged down is one block, which lasts until the slot after it.
      const merge = sheet.table.merges?.find(
        ({ row, lastRow, column }) => column === index && line.row >= row && line.row <= lastRow,
      );
      if (merge && line.row > merge.row) return [];

      const [title, ...details] = (line.cells[index] ?? '').split('\n');
      const text = [areRooms ? title : `${title} (${sheet.headings[index]})`, ...details].join('\n');
      return {
        ...line,
        cells: shared.with(first, text),
        values: {
          location: areRooms ? sheet.headings[index] : undefined,
          plannedMinutes: merge && minutesOfSlots(sheet, merge),
        },
      };
    });
  });
}
