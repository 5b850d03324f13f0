import type { Step } from '../actions/envelope';
import { step } from '../actions/registry';
import { sortBy, sum } from '../records/lists';
import { type Block, blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import { effectiveMinutes, project } from '../schedule/projection';
import { unfinishedShotsOf, workBlocks } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { allowedMinutes } from '../schedule/shot-clock';
import { formatDate, formatMinutes, minutesBetween } from '../time';
import { bestCuts } from './best-cuts';
import { type Cut, type Shortening, shorteningsOf } from './block-cuts';
import { type Consequence, consequenceOf } from './consequence';
import type { Deadline } from './deadline';
import { deadlinesOf } from './list-deadlines';
import { type Outlook, outlook } from './outlook';
import type { Situation } from './what-if';
import type { ShowClock } from './wording';

const MOST_PLANS = 3;
const SHORTEST_LUNCH_MINUTES = 30;

/** Something that could be done about the day. Nothing happens until its step is dispatched. */
export interface Plan {
  step: Step;
  /** What it changes, in plain words. */
  changes: string[];
  consequence: Consequence;
}

export interface Rescue {
  /** The best first. Each loses different shots. */
  plans: Plan[];
  /** Offered when no plan meets every deadline. */
  lastResorts: Plan[];
}

const lostIn = (cuts: readonly Cut[]): Shot[] => cuts.flatMap(({ shot, minutes }) => (shot && !minutes ? [shot] : []));

function proposalFrom({ day, nextDay }: Situation, cuts: readonly Cut[]): Omit<Plan, 'consequence'> {
  const lost = lostIn(cuts);
  const labels = lost.map(({ label }) => label).join(', ');
  const changes =
    lost.length === 0
      ? []
      : [nextDay ? `Carry ${labels} to ${formatDate(nextDay.shoot.date, 'short')}` : `Drop ${labels}`];
  const shotTrims = [];
  const blockTrims = [];
  for (const { shot, block, minutes } of cuts) {
    if (!minutes) continue;
    if (shot) shotTrims.push({ id: shot.id, minutes });
    else blockTrims.push({ id: block.id, minutes });
    const length = shot ? allowedMinutes(shot) : effectiveMinutes(day, block);
    changes.push(`Trim ${shot?.label ?? blockTitle(block)} by ${minutes} min, to ${length - minutes}`);
  }
  return {
    changes,
    step: step('shoot.rescue', {
      loseShotIds: lost.map(({ id }) => id),
      toShootId: nextDay?.shoot.id,
      shotTrims,
      blockTrims,
    }),
  };
}

/** Leaves out what no plan can change, since each deadline that is left widens the search. */
function atStake(deadlines: Deadline[], shortenings: Shortening[][]): Deadline[] {
  const canBeStruck = (place: number): boolean => shortenings[place]?.some(({ struck }) => struck) ?? false;
  return deadlines
    .filter(({ leftAt }) => leftAt === undefined)
    .map((deadline) => {
      const lastCertain = deadline.endOf?.filter((place) => !canBeStruck(place)).pop() ?? 0;
      return { ...deadline, endOf: deadline.endOf?.filter((place) => place >= lastCertain) };
    });
}

/** Each plan after the first is the best that also spares the longest shot which the plan before it lost. */
function* proposals(situation: Situation): Generator<Omit<Plan, 'consequence'>> {
  const { day, nextDay, now } = situation;
  const minute = forecastMinute(day, now);
  const blocks = workBlocks(day);
  const spared = new Set<string>();
  const shotCounts = blocks.map(({ id }) => unfinishedShotsOf(day, id).length);
  const shorten = (block: Block, place: number): Shortening[] =>
    shorteningsOf(
      day,
      block,
      minute,
      sum(shotCounts.slice(place + 1), (shots) => shots),
      spared,
    );
  const shortenings = blocks.map(shorten);
  const deadlines = atStake(deadlinesOf(day, nextDay), shortenings);

  for (let made = 0; made < MOST_PLANS; made++) {
    const cuts = bestCuts(shortenings, deadlines, minute);
    if (cuts.length > 0) yield proposalFrom(situation, cuts);
    const longest = sortBy(lostIn(cuts), ({ plannedMinutes }) => plannedMinutes).pop();
    if (!longest) return;
    spared.add(longest.id);
    for (const [place, block] of blocks.entries())
      if (block.id === longest.blockId) shortenings[place] = shorten(block, place);
  }
}

function lunchProposals({ day }: Situation): Omit<Plan, 'consequence'>[] {
  const lunch = workBlocks(day).find(({ type, actualEnd }) => type === 'lunch' && !actualEnd);
  if (!lunch) return [];
  const { id } = lunch;
  const minutes = SHORTEST_LUNCH_MINUTES - effectiveMinutes(day, lunch);
  const next = { changes: [`${blockTitle(lunch)} next`], step: step('block.moveUp', { id }) };
  const shorter = {
    changes: [`A ${SHORTEST_LUNCH_MINUTES}-minute lunch`],
    step: step('block.extend', { id, minutes }),
  };
  return minutes < 0 ? [next, shorter] : [next];
}

export function rescue(situation: Situation, before: Outlook = outlook(situation)): Rescue {
  if (before.atRisk.length === 0) return { plans: [], lastResorts: [] };
  function weigh(proposal: Omit<Plan, 'consequence'>): Plan[] {
    const consequence = consequenceOf(situation, proposal.step, before);
    return consequence?.better.length ? [{ ...proposal, consequence }] : [];
  }
  const plans = [...proposals(situation)].flatMap(weigh);
  return {
    plans,
    lastResorts: plans[0]?.consequence.outlook.atRisk.length === 0 ? [] : lunchProposals(situation).flatMap(weigh),
  };
}

/** What a plan does to the next day. */
export function describeKnockOn(
  { nextDay }: Situation,
  { situation: after }: Consequence,
  clock: ShowClock,
): string | undefined {
  if (!nextDay || !after.nextDay) return undefined;
  const date = formatDate(nextDay.shoot.date, 'short');
  if (after.nextDay.shots === nextDay.shots) return `${date} is unchanged.`;
  const { wrap, minutesBehind } = project(after.nextDay);
  const spare = minutesBetween(wrap, nextDay.shoot.wrapTime);
  return `${date} then ends ${clock(wrap)}, ${minutesBehind > 0 ? `${formatMinutes(minutesBehind)} past` : spare > 0 ? `${formatMinutes(spare)} before` : 'right on'} its wrap.`;
}
