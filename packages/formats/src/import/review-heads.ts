import { groupBy } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { squash } from '../sheets/text-cells';
import { SCENE_HEAD } from '../sheets/trade-words';
import type { Line, LooseRow } from './line';
import { listed, quoted, quoteRows, textOfRow, titleOf } from './quoting';
import type { Answer } from './reading';
import type { KindRules, Worksheet } from './worksheet';

/** The field that a section's head fills. */
export const HEADED: Partial<Record<SheetKind, string>> = { crew: 'department', shots: 'sceneLabel', budget: 'name' };
const MAX_NAMED = 12;

export const isIgnored = (sheet: Worksheet, section = ''): boolean =>
  sheet.isUndone('heads') || sheet.isUndone(`head ${section}`);

export const isTakenAsHead = (sheet: Worksheet, { row }: LooseRow): boolean => sheet.isConfirmed(`head ${row}`);

export function takingAsHeads(lines: readonly LooseRow[], label: string): Answer {
  return { label, confirmed: Object.fromEntries(lines.map(({ row }) => [`head ${row}`, true])) };
}

/** Lists the lines that gave the rows below them a department, a scene or a category. */
export function reviewHeads(sheet: Worksheet, { isSureHead }: KindRules): void {
  const { kind, lines, dropped, headerRow } = sheet;
  const field = HEADED[kind] ?? '';
  const gives = ({ section, values }: Line): boolean => {
    const [head, value] = [squash(section ?? ''), squash(String(values[field] ?? ''))];
    return (
      Boolean(head && value) && (kind === 'budget' ? head === value : head.includes(value) || value.includes(head))
    );
  };
  const chosen = dropped.flatMap((line) => (isTakenAsHead(sheet, line) ? line.section : []));
  const groups = groupBy(lines, ({ section = '' }) => section);
  const sections = [...groups].flatMap(([section, [first]]) =>
    first && gives(first) && !chosen.includes(section) ? section : [],
  );
  const [first, second] = sections;
  const isSure = (section: string): unknown => isSureHead?.(section, groups.get(section) ?? [], sheet);
  // A budget's fee or tax stands below its last section.
  const areAllHeaded = kind === 'budget' ? lines[0]?.section : !groups.has('');
  if (!first || (areAllHeaded && sections.every(isSure))) return;
  const heads = dropped.filter(
    (line) => line.section && sections.includes(line.section) && textOfRow(line).includes(line.section),
  );
  const unheaded = kind === 'budget' ? [] : lines.slice(lines.findIndex(gives)).filter(({ values }) => !values[field]);
  const mayBeTitle = second && !SCENE_HEAD.test(first) && (headerRow < 0 || heads[0]?.section !== first);
  const answers: Answer[] = mayBeTitle
    ? [{ label: `${quoted(first)} is only a title`, undone: { [`head ${first}`]: true } }]
    : [];
  if (heads[0])
    answers.push({
      label: second ? 'They are rows' : 'It is a row',
      rows: Object.fromEntries(heads.map(({ row }) => [row, true])),
    });
  sheet.assume(
    'heads',
    `${second ? 'These lines give' : first === sheet.table.name ? 'The sheet’s name gives' : 'This line gives'} the ${titleOf(sheet, field)} of the rows below: ${listed(sections, quoted, MAX_NAMED)}.${unheaded[0] ? ` None holds for ${quoteRows(unheaded)}.` : ''}`,
    second ? 'Ignore them' : 'Ignore it',
    answers,
  );
}
