import { charactersIn } from '../projects/casting';
import { minutesOfPart } from '../projects/move-work';
import { orderedDays, type ProjectDay, USUAL_MOVE_MINUTES } from '../projects/project';
import { sortBy, sum } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Scene, Strip } from '../scenes/scene';
import { pagesText } from '../scenes/scene-line';
import { hasWaitingPart, hasWorkLeft, isStillToCome, orderedScenes, sceneState } from '../scenes/scene-state';
import { count, line } from '../text';
import { formatMinutes } from '../time';

/** A scene, or the part of one, on a day or waiting for one. */
export interface BoardStrip {
  /** It stays the same as the strip moves. */
  key: string;
  scene: Scene;
  shootId?: string;
  blockId?: string;
  minutes: number;
  pageEighths: number;
  progress: Strip['progress'];
  isPart: boolean;
}

export interface BoardDay {
  day: ProjectDay;
  /** It can still take work. */
  open: boolean;
  strips: BoardStrip[];
  pageEighths: number;
  minutes: number;
  /** Less its company moves. */
  room: number;
  moves: number;
  castNumbers: number[];
}

export interface Board {
  days: BoardDay[];
  unscheduled: BoardStrip[];
  owed: BoardStrip[];
}

export const moveMinutesOf = ({ details }: Project): number => details.moveMinutes ?? USUAL_MOVE_MINUTES;

function stripsOf(project: Project, scene: Scene, now: number): BoardStrip[] {
  const state = sceneState(project, scene, now);
  const all = project.strips
    .where('sceneId', scene.id)
    .filter(({ progress }) => progress !== 'moved' && progress !== 'dropped');
  const shots = project.sceneShots.where('sceneId', scene.id);
  const waits =
    state !== 'omitted' &&
    (hasWaitingPart(project, scene) || ((state === 'owed' || state === 'unscheduled') && !all.some(hasWorkLeft)));
  const parts: Pick<BoardStrip, 'shootId' | 'blockId' | 'minutes' | 'progress'>[] = [
    ...sortBy(all, ({ shootId }) => project.projectDays.get(shootId)?.date ?? ''),
    ...(waits
      ? [{ minutes: all.length > 0 ? minutesOfPart(scene, shots) : scene.minutes, progress: 'to_shoot' as const }]
      : []),
  ];
  const whole = sum(parts, ({ minutes }) => minutes) || 1;
  const eighthsUpTo = (end: number): number =>
    Math.round(((scene.pageEighths ?? 0) * sum(parts.slice(0, end), ({ minutes }) => minutes)) / whole);
  return parts.map(({ shootId, blockId, minutes, progress }, index) => ({
    key: `${scene.id}/${index}`,
    scene,
    shootId,
    blockId,
    minutes,
    progress,
    pageEighths: parts.length > 1 ? eighthsUpTo(index + 1) - eighthsUpTo(index) : (scene.pageEighths ?? 0),
    isPart: parts.length > 1,
  }));
}

export function castNumbersOf(
  project: Pick<Project, 'characters'>,
  strips: readonly Pick<BoardStrip, 'scene'>[],
): number[] {
  const numbers = strips.flatMap(({ scene }) => charactersIn(project, scene).map(({ number }) => number));
  return [...new Set(numbers)].sort((a, b) => a - b);
}

export function stripboard(project: Project, now: number): Board {
  const board: Board = { days: [], unscheduled: [], owed: [] };
  const days = orderedDays(project);
  const onDays = new Map(days.map(({ id }) => [id, [] as BoardStrip[]]));
  for (const strip of orderedScenes(project).flatMap((scene) => stripsOf(project, scene, now))) {
    const { shootId, scene } = strip;
    if (!shootId) board[scene.owed ? 'owed' : 'unscheduled'].push(strip);
    else if (hasWorkLeft(strip) && !isStillToCome(project, shootId, now)) board.owed.push(strip);
    else onDays.get(shootId)?.push(strip);
  }
  board.days = days.map((day) => {
    const order = new Map(project.strips.where('shootId', day.id).map((strip) => [strip.sceneId, strip.order]));
    const strips = sortBy(onDays.get(day.id) ?? [], ({ scene }) => order.get(scene.id) ?? 0);
    const moves = Math.max(0, new Set(strips.flatMap(({ scene }) => scene.locationId ?? [])).size - 1);
    return {
      day,
      open: isStillToCome(project, day.id, now),
      strips,
      pageEighths: sum(strips, ({ pageEighths }) => pageEighths),
      minutes: sum(strips, ({ minutes }) => minutes),
      room: day.room - Math.max(0, moves - day.moves) * moveMinutesOf(project),
      moves,
      castNumbers: castNumbersOf(project, strips),
    };
  });
  return board;
}

export const sceneIdsOf = (strips: readonly BoardStrip[]): string[] => [
  ...new Set(strips.map(({ scene }) => scene.id)),
];

/** "4 1/8 pages · 8 h 30 of 9 h 30 · Cast 1, 2 · 1 move". */
export function dayBreakLine({ pageEighths, minutes, room, castNumbers, moves }: BoardDay): string {
  return line(
    pageEighths > 0 && pagesText(pageEighths),
    `${formatMinutes(minutes)} of ${formatMinutes(Math.max(0, room))}`,
    castNumbers.length > 0 && `Cast ${castNumbers.join(', ')}`,
    moves > 0 && count(moves, 'move'),
  );
}
