import { step } from '../actions/step';
import type { Prospect } from '../deadlines';
import type { Deadline } from '../deadlines/deadline';
import { type Outlook, outlook } from '../deadlines/outlook';
import type { ShowClock } from '../deadlines/wording';
import { idsOf } from '../records';
import { sortBy, sum } from '../records/lists';
import { type Block, blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import { effectiveMinutes, projectionOf } from '../schedule/projection';
import { remainingWork } from '../schedule/remaining';
import { unfinishedShotsOf } from '../schedule/running-order';
import type { Shot } from '../schedule/shot';
import { allowedMinutes } from '../schedule/shot-clock';
import { workloadOf } from '../schedule/workload';
import { formatDate, formatMinutes, minutesBetween } from '../time';
import { bestCuts } from './best-cuts';
import { type Cut, type Shortening, shorteningsOf } from './block-cuts';
import { type Consequence, consequenceOf } from './consequence';
import { lunchMoves, shorterLunch } from './lunch-plans';
import type { Proposal, Situation } from './what-if';

const MAX_PLANS = 3;

export interface Plan extends Proposal {
  consequence: Consequence;
}

export interface Rescue {
  /** The best first. Each loses different shots. */
  plans: Plan[];
  /** Changes to lunch, which need the crew's agreement. Where a plan meets every deadline, only those that do too. */
  lastResorts: Plan[];
}

const lostIn = (cuts: readonly Cut[]): Shot[] => cuts.flatMap(({ shot, minutes }) => (shot && !minutes ? [shot] : []));

function proposalFrom({ day, nextDay }: Situation, cuts: readonly Cut[]): Proposal {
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
    changes.push(`Trim ${shot?.label ?? blockTitle(block)} by ${minutes} min, to ${length - minutes} min`);
  }
  const args = { loseShotIds: idsOf(lost), toShootId: nextDay?.shoot.id, shotTrims, blockTrims };
  return { changes, step: step('shoot.rescue', args) };
}

/** Leaves out what no plan can change, since each deadline that is left widens the search. */
function atStake(prospects: Prospect[], shortenings: Shortening[][]): Deadline[] {
  const canBeStruck = (place: number): boolean => shortenings[place]?.some(({ struck }) => struck) ?? false;
  return prospects.map(({ deadline }) => {
    const lastCertain = deadline.endOf?.filter((place) => !canBeStruck(place)).pop() ?? 0;
    return { ...deadline, endOf: deadline.endOf?.filter((place) => place >= lastCertain) };
  });
}

/** Each plan after the first is the best that also spares the longest shot which the plan before it lost. */
function* proposals(situation: Situation, { prospects }: Outlook): Generator<Proposal> {
  const { day, now } = situation;
  const minute = forecastMinute(day, now);
  const { blocks, leftBehind, since } = remainingWork(day);
  const spared = new Set<string>();
  const shotCounts = blocks.map(({ id }) => unfinishedShotsOf(day, id).length);
  const shorten = (block: Block, place: number): Shortening[] =>
    shorteningsOf(
      day,
      block,
      workloadOf(day, block, minute, leftBehind.has(block)),
      minute,
      sum(shotCounts.slice(place + 1), (shots) => shots),
      spared,
    );
  const shortenings = blocks.map(shorten);
  const deadlines = atStake(prospects, shortenings);

  for (let made = 0; made < MAX_PLANS; made++) {
    const cuts = bestCuts(shortenings, deadlines, since, minute);
    if (cuts.length > 0) yield proposalFrom(situation, cuts);
    const longest = sortBy(lostIn(cuts), 'plannedMinutes').pop();
    if (!longest) return;
    spared.add(longest.id);
    for (const [place, block] of blocks.entries())
      if (block.id === longest.blockId) shortenings[place] = shorten(block, place);
  }
}

export function rescue(situation: Situation, before: Outlook = outlook(situation)): Rescue {
  if (before.atRisk.length === 0) return { plans: [], lastResorts: [] };
  function weigh(proposal: Proposal): Plan[] {
    const consequence = consequenceOf(situation, proposal.step, before);
    return consequence?.better.length ? [{ ...proposal, consequence }] : [];
  }
  const meetsAll = (plan?: Plan): boolean => plan?.consequence.outlook.atRisk.length === 0;
  const plans = [...proposals(situation, before)].flatMap(weigh);
  const lunches = [...lunchMoves(situation, before), ...shorterLunch(situation, before)].flatMap(weigh);
  return { plans, lastResorts: meetsAll(plans[0]) ? lunches.filter(meetsAll) : lunches };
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
  const { wrap, minutesBehind } = projectionOf(after.nextDay);
  const spare = minutesBetween(wrap, nextDay.shoot.wrapTime);
  return `${date} then ends ${clock(wrap)}, ${minutesBehind > 0 ? `${formatMinutes(minutesBehind)} past` : spare > 0 ? `${formatMinutes(spare)} before` : 'right on'} its wrap.`;
}
