import { type Board, type BoardStrip, hasWorkLeft, moveStep, type Step, sceneIdsOf, step } from '@shootday/core';

/** A day, or with none, the strips that wait. Without `beforeKey`, it is the end. */
export interface Place {
  shootId?: string;
  beforeKey?: string;
}

export const allStrips = ({ days, owed, unscheduled }: Board): BoardStrip[] => [
  ...days.flatMap(({ strips }) => strips),
  ...owed,
  ...unscheduled,
];

export function dropSteps(board: Board, keys: ReadonlySet<string>, { shootId, beforeKey }: Place): Step[] {
  const dropped = allStrips(board).filter((strip) => keys.has(strip.key) && hasWorkLeft(strip));
  const moves = dropped.flatMap((strip) => (strip.shootId === shootId ? [] : moveStep(strip, shootId)));
  const strips = board.days.find(({ day }) => day.id === shootId)?.strips;
  if (!strips || dropped.length === 0) return moves;
  const at = strips.findIndex(({ key }) => key === beforeKey);
  const staying = (some: BoardStrip[]): BoardStrip[] => some.filter((strip) => !dropped.includes(strip));
  const ordered =
    at < 0
      ? [...staying(strips), ...dropped]
      : [...staying(strips.slice(0, at)), ...dropped, ...staying(strips.slice(at))];
  return [...moves, step('schedule.orderScenes', { sceneIds: sceneIdsOf(ordered) }, shootId)];
}

/** One place up or down from where these strips are, which at a day break is the next open day. */
export function placeBeside({ days }: Board, keys: ReadonlySet<string>, direction: 1 | -1): Place | undefined {
  const open = days.filter((each) => each.open);
  const isChosen = ({ key }: BoardStrip): boolean => keys.has(key);
  const dayIndex = open[direction < 0 ? 'findIndex' : 'findLastIndex'](({ strips }) => strips.some(isChosen));
  const { day, strips = [] } = open[dayIndex] ?? {};
  const passed = direction < 0 ? strips.findIndex(isChosen) - 1 : strips.findLastIndex(isChosen) + 1;
  if (day && strips[passed]) return { shootId: day.id, beforeKey: strips[direction < 0 ? passed : passed + 1]?.key };
  const next = day && open[dayIndex + direction];
  return next && { shootId: next.day.id, beforeKey: direction > 0 ? next.strips[0]?.key : undefined };
}
