import { typedLine } from '../typed/lines';
import { figureColumns } from './samples';
import { loneText } from './sift-rows';
import type { Worksheet } from './worksheet';

export const SEPARATE_LISTS = 'lists';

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
