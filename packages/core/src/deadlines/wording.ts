import { formatMoney } from '../money';
import type { Day } from '../records/scopes';
import type { Tone } from '../text';
import { formatMinutes } from '../time';
import type { Deadline } from './deadline';
import type { Prospect } from './outlook';

export type ShowClock = (moment: number) => string;

export const TIGHT_MINUTES = 10;

interface DeadlineText {
  title: string;
  /** It is followed by the time. */
  due: string;
  /** It follows "for". */
  sake: string;
  late(by: string): string;
}

/** "Moss, Ida" and "van der Berg, Ida" give the surname first, and "Ida Moss, Jr." does not. */
export function firstName(name: string): string {
  const [before = '', after] = name.split(', ');
  const isSurname = before.split(' ').filter((word) => word !== word.toLowerCase()).length < 2;
  return (isSurname && after ? after : name).split(' ')[0] ?? name;
}

function mealText({ name, people: [first, ...others] = [] }: Deadline): DeadlineText {
  const who = first ? ` for ${first.personName}${others.length > 0 ? ` and ${others.length} more` : ''}` : '';
  const short = name.replace(/^(A|Another) meal$/, 'Next meal');
  const own = first && `${firstName(first.personName)}’s ${short.toLowerCase()}`;
  return {
    title: name + who,
    due: `${name}${who} is due`,
    sake: own ?? name.toLowerCase(),
    late: (by) => `${own ?? short} ${by} late`,
  };
}

const TEXTS: Record<Deadline['kind'], (deadline: Deadline) => DeadlineText> = {
  meal: mealText,
  minor: ({ name }) => ({
    title: `${name}’s limit as a minor`,
    due: `${firstName(name)}, a minor, must leave by`,
    sake: `${firstName(name)}’s hours`,
    late: (by) => `${firstName(name)} leaves ${by} late`,
  }),
  hard_out: ({ name }) => ({
    title: `${name}’s hard out`,
    due: `${name} must leave by`,
    sake: `${firstName(name)}’s hard out`,
    late: (by) => `${firstName(name)} leaves ${by} late`,
  }),
  fixed: ({ name }) => ({
    title: `${name} starts`,
    due: `${name} is fixed at`,
    sake: name,
    late: (by) => `Runs ${by} into ${name}`,
  }),
  must_end: ({ name }) => ({
    title: `${name} must end`,
    due: `${name} must end by`,
    sake: name,
    late: (by) => `${name} ends ${by} late`,
  }),
  light: ({ name }) => ({
    title: `Light for ${name}`,
    due: 'Daylight ends',
    sake: 'the light',
    late: (by) => `${by} of light lost`,
  }),
  wrap: () => ({ title: 'Wrap', due: 'Wrap is due', sake: 'wrap', late: (by) => `Wrap ${by} late` }),
  rest: () => ({
    title: 'Rest before the next call',
    due: 'Overnight rest needs wrap by',
    sake: 'rest before the next call',
    late: (by) => `Overnight rest ${by} short`,
  }),
};

export function deadlineText(deadline: Deadline): DeadlineText {
  return TEXTS[deadline.kind](deadline);
}

/** "Mia leaves 1 h 25 late". */
export function describeLateness({ deadline, minutesOver }: Prospect): string {
  return deadlineText(deadline).late(formatMinutes(minutesOver));
}

/** "Lunch is due 13:00, heading for 13:25". */
export function describeRisk({ deadline, state, open, dueAt, at, lastPlace }: Prospect, clock: ShowClock): string {
  const due = `${deadlineText(deadline).due} ${clock(dueAt)}`;
  const workIsOver = !open || lastPlace < 0;
  if (deadline.kind === 'minor' && workIsOver) return `${due}, and is not checked out`;
  return state === 'unrecorded' ? `${due}, and is not recorded` : `${due}, heading for ${clock(at)}`;
}

/** Money is only ever an estimate. Nothing, where there is no cost. */
export function describeEstimate({ shoot }: Day, amount: number): string | undefined {
  if (amount === 0) return undefined;
  return `About ${formatMoney(Math.abs(amount), shoot.currency, { short: true })} ${amount < 0 ? 'saved' : 'extra'}`;
}

/** "Due 13:00, heading for 13:25". */
export function describeTimes({ state, open, dueAt, at }: Prospect, clock: ShowClock): string {
  return `Due ${clock(dueAt)}${state === 'unrecorded' ? '' : `, ${open ? 'heading for' : 'was'} ${clock(at)}`}`;
}

export function describeSlack({ deadline, state, slackMinutes, open }: Prospect): { text: string; tone: Tone } {
  if (state === 'unrecorded') return { text: 'Not recorded', tone: deadline.awaits ? 'at risk' : 'neutral' };
  if (state === 'met') return { text: 'Met', tone: 'good' };
  if (slackMinutes < 0) return { text: `${formatMinutes(-slackMinutes)} ${open ? 'over' : 'late'}`, tone: 'late' };
  return {
    text: slackMinutes === 0 ? 'None to spare' : `${formatMinutes(slackMinutes)} to spare`,
    tone: slackMinutes <= TIGHT_MINUTES ? 'at risk' : 'neutral',
  };
}
