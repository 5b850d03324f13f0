import { formatMoney } from '../money';
import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { blockTitle } from '../schedule/block';
import { forecastMinute } from '../schedule/forecast';
import type { Slot } from '../schedule/projection';
import { unfinishedShotsOf } from '../schedule/running-order';
import type { Tone } from '../schedule/standing';
import { formatMinutes, MINUTE } from '../time';
import type { Deadline } from './deadline';
import type { Outlook, Prospect } from './outlook';

export type ShowClock = (moment: number) => string;

const TIGHT_MINUTES = 10;

interface Words {
  /** For a button, where a word or two must do. */
  short: string;
  title: string;
  /** It is followed by the time. */
  due: string;
  /** It follows "for". */
  sake: string;
}

const firstName = (name: string): string => name.split(' ')[0] ?? name;

const WORDS: Record<Deadline['kind'], (name: string) => Words> = {
  meal: (name) => ({
    short: name.replace(/^(A|Another) meal$/, 'Meal'),
    title: name,
    due: `${name} is due`,
    sake: name.toLowerCase(),
  }),
  minor: (name) => ({
    short: 'Child',
    title: `${name}’s limit as a minor`,
    due: `${firstName(name)}, a minor, is out`,
    sake: `${firstName(name)}’s hours`,
  }),
  hard_out: (name) => ({
    short: firstName(name),
    title: `${name}’s hard out`,
    due: `${name} is out`,
    sake: `${firstName(name)}’s hard out`,
  }),
  fixed: (name) => ({ short: name, title: `${name} starts`, due: `${name} is fixed at`, sake: name }),
  must_end: (name) => ({ short: name, title: `${name} must end`, due: `${name} must end`, sake: name }),
  light: (name) => ({ short: 'Light', title: `Light for ${name}`, due: 'The light goes', sake: 'the light' }),
  wrap: () => ({ short: 'Wrap', title: 'Wrap', due: 'Wrap is due', sake: 'wrap' }),
  rest: () => ({
    short: 'Rest',
    title: 'Rest before the next call',
    due: 'Rest must start',
    sake: 'rest before the next call',
  }),
};

export function wordsFor({ kind, name }: Deadline): Words {
  return WORDS[kind](name);
}

/** "Lunch is due 13:00, heading for 13:25". */
export function describeRisk({ deadline, dueAt, at }: Prospect, clock: ShowClock): string {
  return `${wordsFor(deadline).due} ${clock(dueAt)}, heading for ${clock(at)}`;
}

/** Money is only ever an estimate. Nothing, where there is no cost. */
export function describeEstimate({ shoot }: Day, amount: number, signed = false): string | undefined {
  if (amount === 0) return undefined;
  return `est. ${formatMoney(Math.abs(amount), shoot.currency, { signed: signed && amount > 0, short: true })}${amount < 0 ? ' less' : ''}`;
}

export function describeSlack({ slackMinutes, past }: Prospect): { text: string; tone: Tone } {
  if (slackMinutes < 0) return { text: `${formatMinutes(-slackMinutes)} ${past ? 'late' : 'over'}`, tone: 'late' };
  if (past) return { text: 'Met', tone: 'good' };
  return {
    text: slackMinutes === 0 ? 'No slack' : `${formatMinutes(slackMinutes)} spare`,
    tone: slackMinutes <= TIGHT_MINUTES ? 'at risk' : 'neutral',
  };
}

/** The latest that the block at `place` may end without breaking a deadline. A fixed block between them shields it. */
function latestEnd(slots: Slot[], place: number, { deadline, dueAt, lastPlace }: Prospect): number | undefined {
  const between = slots.slice(place + 1, lastPlace + 1);
  const moves =
    lastPlace >= place &&
    (deadline.afterEndOf ?? -1) < place &&
    !between.some(({ block }) => block.fixed || block.actualStart || block.actualEnd);
  return moves ? dueAt - sum(between, ({ start, end }) => end - start) : undefined;
}

/** The tightest deadline, as something to act on: "End Kitchen by 11:05 for the light". */
export function advice(
  day: Day,
  { timing: { slots }, prospects, atRisk }: Outlook,
  now: number,
  clock: ShowClock,
): { text: string; tone: Tone } | undefined {
  if (atRisk[0]) return { text: describeRisk(atRisk[0], clock), tone: 'late' };
  const minute = forecastMinute(day, now);
  const open = slots.filter(({ block, end }) => block.type !== 'wrap' && !block.actualEnd && end >= minute);
  const inHand = open.find(({ block }) => block.actualStart || unfinishedShotsOf(day, block.id).length > 0) ?? open[0];
  if (!inHand) return undefined;

  const limits = prospects.flatMap((prospect) => {
    const end = prospect.past ? undefined : latestEnd(slots, slots.indexOf(inHand), prospect);
    return end === undefined ? [] : [{ end, sake: wordsFor(prospect.deadline).sake }];
  });
  const [tightest] = sortBy(limits, ({ end }) => end);
  const title = blockTitle(inHand.block);
  return (
    tightest && {
      text: `End ${title} by ${clock(tightest.end)}${tightest.sake === title ? '' : ` for ${tightest.sake}`}`,
      tone: tightest.end - inHand.end <= TIGHT_MINUTES * MINUTE ? 'at risk' : 'neutral',
    }
  );
}
