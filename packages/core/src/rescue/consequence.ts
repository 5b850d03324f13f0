import type { Step } from '../actions/envelope';
import { gravestFirst, type Outlook, outlook, type Prospect } from '../deadlines/outlook';
import { deadlineText, describeEstimate, describeLateness } from '../deadlines/wording';
import { formatMoney } from '../money';
import { count, line, type Tone } from '../text';
import { formatMinutes, minutesBetween } from '../time';
import { type Situation, whatIf } from './what-if';

/** What a tap would break or save. */
export interface Consequence {
  situation: Situation;
  outlook: Outlook;
  /** The deadlines that it takes past their time or further past, the gravest first. */
  worse: Prospect[];
  /** Those that it brings back in time, or nearer. */
  better: Prospect[];
  /** Negative for a saving. */
  cost: number;
  /** How much later the day would end. */
  minutesLater: number;
}

export function consequenceOf(
  situation: Situation,
  step: Step,
  before: Outlook = outlook(situation),
): Consequence | undefined {
  const changed = whatIf(situation, step);
  if (!changed) return undefined;
  const after = outlook(changed);
  const over = ({ prospects }: Outlook, { deadline }: Prospect): number =>
    prospects.find((other) => other.deadline.id === deadline.id)?.minutesOver ?? 0;
  // A deadline whose scene is struck is no longer listed, and counts as saved.
  const lapsed = before.atRisk.filter(
    ({ deadline }) => !after.prospects.some((other) => other.deadline.id === deadline.id),
  );
  const prospects = gravestFirst([...after.prospects, ...lapsed.map((prospect) => ({ ...prospect, minutesOver: 0 }))]);
  return {
    situation: changed,
    outlook: after,
    worse: prospects.filter((prospect) => prospect.minutesOver > over(before, prospect)),
    better: prospects.filter((prospect) => prospect.minutesOver < over(before, prospect)),
    cost: after.cost - before.cost,
    minutesLater: minutesBetween(before.timing.wrap, after.timing.wrap),
  };
}

/** `brief` fits a small button. `full` leaves nothing out. */
export function describeConsequence({ situation, worse, better, cost, minutesLater }: Consequence): {
  brief: string;
  full: string;
  tone: Tone;
} {
  const money = describeEstimate(situation.day, cost);
  const saved = [
    ...new Set(
      better.filter(({ minutesOver }) => minutesOver === 0).map(({ deadline }) => deadlineText(deadline).sake),
    ),
  ];
  const eased = better.filter(({ minutesOver }) => minutesOver > 0).map(describeLateness);
  const effects = [
    ...worse.map(describeLateness),
    ...(saved.length > 0 ? [`Saves ${saved.join(', ')}`] : []),
    ...(eased.length > 0 ? [`Better, but still: ${eased.join('; ')}`] : []),
  ];
  const gain = `Gains ${formatMinutes(-minutesLater)}`;
  const [first = minutesLater < 0 ? gain : 'Nothing new at risk', ...others] = effects;
  return {
    brief: [
      worse.length + saved.length === 0 && minutesLater < 0 ? gain : first,
      money
        ? `est. ${formatMoney(cost, situation.day.shoot.currency, { signed: true, short: true })}`
        : others.length > 0 && `+${count(others.length, worse.length > 1 ? 'risk' : 'change')}`,
    ]
      .filter(Boolean)
      .join('\n'),
    full: line(first, ...others, money),
    tone: worse.length > 0 ? 'late' : better.length > 0 ? 'good' : 'neutral',
  };
}
