import {
  daysBetween,
  formatDate,
  groupBy,
  instantAt,
  nameKey,
  orderedDays,
  type Project,
  projectScope,
  type Step,
  step,
} from '@shootday/core';
import type { SheetRow } from '../sheets/column';
import { datesNear } from '../sheets/date-cells';
import { DAY_NUMBER, meaningsOfDate, wholeDateIn } from '../sheets/dates';
import { hasDigit, wordsOf } from '../sheets/words';

/** Within these, a wrong weekday is likelier than another year. */
const RECENT_DAYS = 60;

/** A date with no year, in a month gone by, is next year's if its weekday says so. */
function byWeekday(date: string, weekday: string, near: string): string {
  const next = `${Number(date.slice(0, 4)) + 1}${date.slice(4)}`;
  const isPast = daysBetween(date, near) > RECENT_DAYS && !date.endsWith('02-29');
  return isPast && weekday.startsWith(formatDate(next).slice(0, 3).toLowerCase()) ? next : date;
}

/** What a file's "Day 2" or "Sat 12 June" could be: day first, and then month first. */
function meaningsOfDay(name: string, project: Project, near: string): (string | undefined)[] {
  const [label = '', number] = DAY_NUMBER.exec(name) ?? [];
  const rest = name
    .replace(label, '')
    .replace(/[,–—:()\n]| - /g, ' ')
    .trim();
  const whole = wholeDateIn(rest);
  if (whole) return Object.values(meaningsOfDate(whole, Number(near.slice(0, 4)) + 10));
  const dates = datesNear(near).reader({ heading: '', currency: '', texts: [] })(rest);
  const [nearest, another] = Array.isArray(dates) ? dates : [];
  const numbered = hasDigit(rest) ? undefined : orderedDays(project)[Number(number) - 1]?.date;
  return Array(2).fill(nearest && !another ? byWeekday(nearest, wordsOf(rest)[0] ?? '', near) : numbered);
}

/** The date of each of a file's days. "9/8/27" has one only if another date, or the open day, shows the order. */
export function datesOfDays(names: string[], project: Project, near: string): Map<string, string | undefined> {
  const meanings = names.map((name) => meaningsOfDay(name, project, near));
  const possible = [0, 1].filter((order) => meanings.every((dates) => dates[order] || !dates.some(Boolean)));
  const [order, other] = possible[1]
    ? possible.filter((each) => meanings.some((dates) => dates[each] === near))
    : possible;
  const dateOf = (dates: (string | undefined)[] = []): string | undefined =>
    dates[0] === dates[1] ? dates[0] : other ? undefined : dates[order ?? -1];
  return new Map(names.map((name, at) => [name, dateOf(meanings[at])]));
}

/** Finds or adds the project's day for each date, and moves there the scenes that the file gives by number. */
export function arrangeDays(
  project: Project,
  rowsByDate: ReadonlyMap<string, SheetRow[]>,
  timeZone: string,
  newId: () => string,
): { shootIds: Map<string, string>; steps: Step[] } {
  const scope = projectScope(project.details.id);
  const days = orderedDays(project).filter(({ off }) => !off);
  const shootIds = new Map(
    [...rowsByDate.keys()].map((date) => [date, days.find((day) => day.date === date)?.id ?? newId()]),
  );
  const added = [...shootIds].flatMap(([date, id]) => {
    const start = rowsByDate.get(date)?.[0]?.plannedStart;
    const call = start ? { timeZone, callTime: instantAt(date, String(start), timeZone) } : {};
    return project.projectDays.get(id) ? [] : { id, date, ...call };
  });
  const listed = groupBy(
    [...rowsByDate].flatMap(([date, rows]) =>
      rows.map(({ sceneNumber }) => ({ sceneNumber, shootId: shootIds.get(date) })),
    ),
    ({ sceneNumber }) => nameKey(sceneNumber),
  );
  const moves = project.scenes.all().flatMap(({ id, number }) => {
    const wanted = (number ? listed.get(nameKey(number)) : undefined)?.map(({ shootId }) => shootId) ?? [];
    const stays = project.strips
      .where('sceneId', id)
      .some(({ shootId, progress }) => wanted.includes(shootId) || progress !== 'to_shoot');
    return wanted[0] && !stays ? step('scene.move', { id, toShootId: wanted[0] }, scope) : [];
  });
  return {
    shootIds,
    steps: [...(added.length > 0 ? [step('project.addDays', { days: added }, scope)] : []), ...moves],
  };
}
