import { formatMoney, sum } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import type { Answer } from '../reading';
import { isBareTotal, NAMED_TOTAL, standsOut } from '../sift-rows';
import type { Line, Worksheet } from '../worksheet';

const BALANCE =
  /^((budget|amount|funds|total) )?(remaining|remainder|left( over| to spend)?|balance( due)?|difference|variance|(over|under|over ?\/ ?\(?under\)?))( budget| funds)?:?$/i;

const asCost = ({ row }: Line): Answer => ({ label: 'It is a cost', rows: { [row]: true } });
const amountOf = ({ values }: Line): number => Number(values.planned ?? 0);
/** After a category, "Total B" says which page of the estimate its amount comes from. */
const totalIn = ({ cells, values: { name } }: Line): string | undefined =>
  cells.find((cell) => NAMED_TOTAL.test(cell) && (!name || cell === name || !/^totals? [a-z]\b/i.test(cell)));

/** "CAMERA 800" above lines of 500 and 300 would be counted twice. */
function leaveOutHeads(sheet: Worksheet): void {
  const below = new Map<Line, number>();
  let head: Line | undefined;
  for (const line of sheet.lines.filter((each) => each.values.name && !totalIn(each))) {
    if (
      standsOut(sheet.text(line, 'name'), 'name', sheet) &&
      (!head || (below.get(head) ?? 0) + amountOf(line) > amountOf(head))
    )
      head = line;
    else if (head) below.set(head, (below.get(head) ?? 0) + amountOf(line));
  }
  // One match may be chance: "HMU" is in capitals too.
  const heads = new Set([...below].flatMap(([line, sum]) => (sum > 0 && sum === amountOf(line) ? line : [])));
  if (heads.size > 1) sheet.leaveOut((line) => heads.has(line) && 'it is the total of the rows below');
}

/** A total may go by any name: "All in", "That comes to". Two rows often add up to a third by chance. */
function askAboutLastRow(sheet: Worksheet): void {
  const costs = sheet.lines.filter(amountOf);
  const last = costs.pop();
  if (!last || costs.length < 3 || sheet.isWanted(last) || sum(costs, amountOf) !== amountOf(last)) return;
  sheet.ask(last, undefined, 'Its amount is the sum of the rows above, so it may be their total.', [asCost(last)]);
}

/** "Crew total", or an amount alone, is a total if the rows just above add up to it. "Total station hire" is not. */
export function leaveOutTotals(sheet: Worksheet): void {
  leaveOutHeads(sheet);
  let running = 0;
  const passed = new Set([running]);
  sheet.leaveOut((line) => {
    const { name } = line.values;
    const addsUp = passed.has(running - amountOf(line));
    if (isBareTotal(line))
      return `it is a total${addsUp ? '' : `, though the rows above add up to ${formatMoney(running, sheet.currency)}`}`;
    if (!name && !sheet.text(line, 'planned') && !sheet.text(line, 'rate')) return 'it has no category and no amount';
    if (BALANCE.test(`${name}`)) return 'it is a balance, not a cost';
    if (sheet.has('planned', 'rate') && !sheet.text(line, 'planned') && !sheet.text(line, 'rate')) {
      if (sheet.table.typed) return 'it has no amount';
      // An account's number may stand beside its head.
      if (standsOut(`${name}`, 'name', sheet) && line.cells.findLast(Boolean) === name)
        return `“${name}” heads the rows below it`;
    }
    const total = totalIn(line);
    const alone = !name && line.cells.filter(Boolean).length === 1;
    if ((total || alone) && addsUp) return 'it is a total';
    if (total) {
      const cause = 'looks like a total, but the rows above do not add up to it';
      sheet.ask(line, undefined, describeDoubt(total, cause), [asCost(line)]);
    } else running += amountOf(line);
    passed.add(running);
    return undefined;
  });
  askAboutLastRow(sheet);
}
