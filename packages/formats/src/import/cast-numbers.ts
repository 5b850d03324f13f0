import {
  charactersNamed,
  fold,
  groupBy,
  isUnnamedCharacter,
  Name,
  type Project,
  projectScope,
  type Step,
  step,
} from '@shootday/core';
import type { Table } from '../files/table';
import { keyInRow, keyOnSheet, type Numbered } from './cast-key';
import { numberOfRow } from './facts';
import type { Part } from './find-parts';
import { readTable } from './read-table';

const MAX_CAST = 1000;

/** A cast list opens each row with its number. */
function keyInList(table: Table): Numbered[] {
  if (table.rows.length > MAX_CAST || !table.rows.some((cells) => numberOfRow(cells))) return [];
  const { rows, sources } = readTable(table, 'crew');
  return rows.flatMap(({ role, isTalent }, index): Numbered[] => {
    const number = numberOfRow(table.rows[sources[index] ?? -1]);
    return isTalent && role && number ? [[String(number), String(role)]] : [];
  });
}

/** The character that each of a file's cast numbers stands for. */
export function castKeyOf(parts: readonly Part[], tables: readonly Table[]): Map<string, string> {
  const own = tables[parts[0]?.sheet ?? 0];
  return new Map([
    ...tables.flatMap((table) => (table === own ? table.rows.slice(0, MAX_CAST).flatMap(keyInRow) : keyOnSheet(table))),
    ...parts.flatMap(({ kind, table }) => (kind === 'crew' ? keyInList(table) : [])),
  ]);
}

/** The steps that give a project the file's characters under their own numbers, where those are free. */
export function numberingSteps(project: Project, key: ReadonlyMap<string, string>, newId: () => string): Step[] {
  const scope = projectScope(project.details.id);
  return [...groupBy([...key], ([, name]) => fold(name)).values()].flatMap(([first, namesake]) => {
    const [number, name = ''] = first ?? [];
    const [holder] = project.characters.where('number', Number(number));
    if (namesake || charactersNamed(project, name)[0] || !Number(number) || Name.safeParse(name).error) return [];
    if (!holder) return step('character.add', { id: newId(), name, number: Number(number) }, scope);
    return isUnnamedCharacter(holder) ? step('character.edit', { id: holder.id, set: { name } }, scope) : [];
  });
}
