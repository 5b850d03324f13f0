import { blockLeeway, mayLose, shotLeeway } from '../deadlines/leeway';
import { isStruck } from '../deadlines/moments';
import { sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { type Block, isRunning } from '../schedule/block';
import { minutesAddedBy } from '../schedule/projection';
import { unfinishedShotsOf } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { unspentMinutes, usedExtension } from '../schedule/shot-clock';
import type { Workload } from '../schedule/workload';
import { MINUTE } from '../time';

/** One shot lost, or minutes off a shot or a block. Cuts are linked, so that plans share what they have in common. */
export interface Cut {
  shot?: Shot;
  block: Block;
  /** None for a lost shot. */
  minutes?: number;
  earlier?: Cut;
}

/** What is given up. Both numbers add up over a day, and less is better. */
export interface Sacrifice {
  /** Shots lost, and below them minutes trimmed. */
  size: number;
  /** Breaks ties in favour of later shots: first among those lost, then among those trimmed. */
  earliness: number;
}

/** One way to shorten a block, and the block as it would then be. */
export interface Shortening extends Sacrifice {
  work: Workload;
  struck: boolean;
  cuts?: Cut;
}

interface CutsSoFar extends Sacrifice {
  /** Minutes off the block's length, and off what its shots still need. */
  off: number;
  offUnspent: number;
  lost: number;
  cuts?: Cut;
}

const A_LOST_SHOT = 1e6;
const A_LOST_PLACE = 1e8;

function keepIfBest(best: Map<number, CutsSoFar>, key: number, partial: CutsSoFar): void {
  const rival = best.get(key);
  if (!rival || (partial.size - rival.size || partial.earliness - rival.earliness) < 0) best.set(key, partial);
}

/**
 * The cheapest way to each length that a block could be cut to. `shotsAfter` counts the day's later shots, and shots in
 * `spared` are not lost.
 */
export function shorteningsOf(
  day: Day,
  block: Block,
  work: Workload,
  minute: number,
  shotsAfter: number,
  spared: ReadonlySet<string>,
): Shortening[] {
  const shots = unfinishedShotsOf(day, block.id);
  const running = isRunning(block);
  let partials: CutsSoFar[] = [{ off: 0, offUnspent: 0, lost: 0, size: 0, earliness: 0 }];

  // Time that has been spent cannot be trimmed.
  const stillToRun =
    work.start === undefined || !running ? Number.POSITIVE_INFINITY : (work.start + work.length - minute) / MINUTE;
  for (let minutes = 1, most = Math.min(blockLeeway(day, block), stillToRun); minutes <= most; minutes++) {
    partials.push({
      off: minutes,
      offUnspent: 0,
      lost: 0,
      size: minutes,
      earliness: minutes * shotsAfter,
      cuts: { block, minutes },
    });
  }

  for (const [index, shot] of shots.entries()) {
    const unspent = unspentMinutes(shot, minute);
    const leeway = Math.min(shotLeeway(day, shot), unspent);
    const losable = mayLose(day, shot) && !spared.has(shot.id);
    if (leeway === 0 && !losable) continue;
    const place = shotsAfter + shots.length - index;
    const freed = shot.plannedMinutes + shot.extraMinutes - usedExtension(shot, minute);
    const best = new Map<number, CutsSoFar>();
    // Losing every shot strikes the block, so that way is kept apart from others of the same length.
    const keep = (partial: CutsSoFar): void =>
      keepIfBest(
        best,
        partial.lost > index ? 0.5 : partial.off + (work.waitsForClock ? partial.offUnspent * 1e6 : 0),
        partial,
      );
    for (const partial of partials) {
      const { off, offUnspent, lost, size, earliness, cuts: earlier } = partial;
      keep(partial);
      if (losable)
        keep({
          off: off + freed,
          offUnspent: offUnspent + unspent,
          lost: lost + 1,
          size: size + A_LOST_SHOT,
          earliness: earliness + place * A_LOST_PLACE,
          cuts: { block, shot, earlier },
        });
      for (let minutes = 1; minutes <= leeway; minutes++) {
        keep({
          off: off + minutes,
          offUnspent: offUnspent + minutes,
          lost,
          size: size + minutes,
          earliness: earliness + minutes * place,
          cuts: { block, shot, minutes, earlier },
        });
      }
    }
    partials = [...best.values()];
  }

  const minutes =
    block.plannedMinutes +
    block.extraMinutes +
    sum(day.shots.where('blockId', block.id), (shot) => minutesAddedBy(day, shot));
  const struck = isStruck(day, block);
  return partials.map(({ off, offUnspent, lost, size, earliness, cuts }) => {
    const emptied = lost > 0 && lost === shots.length && !running;
    return {
      size,
      earliness,
      cuts,
      struck: struck || emptied,
      work: {
        ...work,
        length: Math.max(0, work.length - (Math.max(0, minutes) - Math.max(0, minutes - off)) * MINUTE),
        unspent: Math.max(0, work.unspent - offUnspent * MINUTE),
        waitsForClock: work.waitsForClock && !emptied,
      },
    };
  });
}
