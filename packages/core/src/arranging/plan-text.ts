import { formatMoney } from '../money/money';
import { projectDayName } from '../projects/project';
import { sceneName } from '../scenes/scene';
import { count, line } from '../text';
import type { Aim } from './anneal';
import type { Arrangement } from './arrange';
import { isCalled, type Problem } from './problem';

export const ARRANGE_THE_DAYS = 'Arrange the days';
export const AIM_LABELS: Record<Aim, string> = { change: 'Least change', cost: 'Cheapest' };

/** Once calls have gone out, the plan of least change is offered first. */
export function aimsFor({ days }: Problem): Aim[] {
  return days.some(({ day }) => isCalled(day)) ? ['change', 'cost'] : ['cost'];
}

export interface ArrangementText {
  headline: string;
  detail: string;
  sections: { title: string; lines: string[]; warns?: boolean }[];
}

export function arrangementText(
  { figures, baseline, priced, moved, unplaced, toTell, days }: Arrangement,
  currency: string,
): ArrangementText {
  const amount = (cost: number): string =>
    priced ? formatMoney(cost, currency, { short: true }) : count(cost, 'paid day');
  const saving = figures.unplaced === baseline.unplaced ? baseline.cost - figures.cost : 0;
  const against = moved.every(({ strip }) => strip.shootId) ? '' : ' over script order';
  const arriving = new Set(moved.map(({ strip }) => strip));
  const changes = days.flatMap(({ day, strips, starts }) => {
    const names = strips.filter((strip) => arriving.has(strip)).map(({ scene }) => sceneName(scene));
    if (names.length > 0) return `${projectDayName(day)} gets ${names.join(', ')}`;
    if (!starts || moved.some(({ strip }) => strip.shootId === day.id)) return [];
    return line(`${projectDayName(day)} gets new times`, strips.map(({ scene }) => sceneName(scene)).join(', '));
  });
  const byDay = (list: 'faults' | 'warnings'): string[] =>
    days.flatMap((each) => (each[list].length > 0 ? `${projectDayName(each.day)}: ${each[list].join(', ')}.` : []));
  const unmet = byDay('faults');
  const effect =
    saving === 0
      ? `Moves ${count(moved.length, 'scene')}`
      : saving > 0
        ? `Saves ${amount(saving)}${against}`
        : `Costs ${amount(-saving)} more`;
  const inPlace =
    changes.length > 0 ? `Changes the times of ${count(changes.length, 'day')}` : 'Nothing better was found';
  return {
    headline: moved.length > 0 ? effect : inPlace,
    detail: line(
      `${amount(figures.cost)} for cast and locations`,
      count(figures.holdDays, 'hold day'),
      count(figures.moves, 'company move'),
    ),
    sections: [
      {
        title: 'Cannot be met',
        warns: true,
        lines:
          unmet.length > 0
            ? [...unmet, 'A plan leaves pinned and split scenes, set times, and a day under way as they are.']
            : [],
      },
      {
        title: 'Does not fit',
        warns: true,
        lines: unplaced.map(({ strip, reason }) => `${sceneName(strip.scene)}. ${reason}`),
      },
      { title: 'Meals, rest and calls', warns: true, lines: byDay('warnings') },
      {
        title: 'Must be told',
        warns: true,
        lines:
          toTell.length > 0 ? [`${toTell.join(', ')}. Nothing goes out until you send those days’ callsheets.`] : [],
      },
      { title: 'What moves', lines: changes },
    ].filter(({ lines }) => lines.length > 0),
  };
}
