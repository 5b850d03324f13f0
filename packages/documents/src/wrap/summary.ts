import {
  budgetOf,
  count,
  type DaySummary,
  daySummary,
  formatMinutes,
  formatMoney,
  isolate,
  keyCounts,
  keyTimes,
  minutesBetween,
  numberedTitle,
  type ReportCopy,
  type SceneProgress,
  type Shot,
  sceneCountText,
  standsAlone,
  unshotScenes,
  workBlocks,
} from '@shootday/core';
import { releaseRows } from './people-sections';
import type { ReportContext } from './report-context';

type Facts = [label: string, value: string][];

/** The day in brief, for the report's first page and its mail. A part with nothing to say is empty. */
export interface ReportSummary {
  headline: string;
  times: Facts;
  scenes: Facts;
  shots: Facts;
  money: Facts;
  owed: Facts;
}

const MAX_NAMED = 8;

function named(names: readonly string[]): string {
  const more = names.length - MAX_NAMED;
  return names.slice(0, MAX_NAMED).map(isolate).join(' · ') + (more > 0 ? ` and ${more} more` : '');
}

const known = (facts: Record<string, string | false>): Facts =>
  Object.entries(facts).flatMap(([label, value]): Facts => (value ? [[label, value]] : []));

function wrapSentence({ day: { shoot }, clock }: ReportContext, { cameraWrap }: DaySummary): string {
  const planned = clock(shoot.wrapTime);
  if (!cameraWrap) return `Wrap was planned for ${planned}.`;
  const late = minutesBetween(shoot.wrapTime, cameraWrap);
  const against = late === 0 ? 'right on' : `${formatMinutes(Math.abs(late))} ${late > 0 ? 'after' : 'before'}`;
  return `The last shot ended at ${clock(cameraWrap)}, ${against} the planned wrap of ${planned}.`;
}

function headline(context: ReportContext, summary: DaySummary, copy: ReportCopy, progress?: SceneProgress): string {
  const { done, left, carried, dropped } = summary.shots;
  const all = done.length + left.length + carried.length + dropped.length;
  return [
    !!progress?.today.scenes && `Shot ${sceneCountText(progress.today)}.`,
    all > 0 && `Got ${done.length} of ${count(all, 'shot')}.`,
    wrapSentence(context, summary),
    copy === 'full' && summary.delayMinutes > 0 && `Delays cost ${formatMinutes(summary.delayMinutes)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function sceneFacts({ day }: ReportContext, { today, toDate, remaining }: SceneProgress): Facts {
  if (toDate.scenes + remaining.scenes === 0) return [];
  return known({
    'Shot today': sceneCountText(today),
    'Shot to date': !standsAlone(day.shoot) && sceneCountText(toDate),
    'Left to shoot': sceneCountText(remaining),
  });
}

function moneyFacts({ day }: ReportContext, copy: ReportCopy): Facts {
  const { categories, total, payers } = budgetOf(day);
  const money = (amount: number, signed = false): string => formatMoney(amount, day.shoot.currency, { signed });
  const clientPays = payers.find(({ payer }) => payer === 'client')?.approved ?? 0;
  const whole = copy === 'full' && categories.length > 0;
  return known({
    Planned: whole && money(total.planned),
    'Approved changes': whole && money(total.variance, true),
    'Actual (plan and changes)': whole && money(total.actual),
    'Changes the client pays': copy !== 'editor' && clientPays !== 0 && money(clientPays, true),
  });
}

function owedFacts(context: ReportContext, { left, carried }: DaySummary['shots'], copy: ReportCopy): Facts {
  const { day } = context;
  const labels = (shots: Shot[]): string => named(shots.map(({ label }) => label));
  // The lock moves what is left of a scene to its project.
  const unshot = unshotScenes(day);
  const scenes = workBlocks(day).filter((block) => block.movedTo || unshot.includes(block));
  const unsigned = releaseRows(context, day.shoot.lockedAt).filter(({ status }) => status === 'Not signed').length;
  return known({
    'Scenes not finished': named(scenes.map(numberedTitle)),
    'Must-get shots left': labels(left.filter(({ mustGet }) => mustGet)),
    'Other shots left': labels(left.filter(({ mustGet }) => !mustGet)),
    'Carried to another day': labels(carried),
    Signatures: copy === 'full' && unsigned > 0 && `${count(unsigned, 'release')} not signed`,
  });
}

export function reportSummary(context: ReportContext, copy: ReportCopy, progress?: SceneProgress): ReportSummary {
  const { day, clock } = context;
  const summary = daySummary(day);
  // A film's report has a box for each figure. An event's leaves out those that it has no use for.
  const isFilm = day.shoot.type === 'production';
  const counts = day.shots.size > 0 ? keyCounts(summary) : [];
  return {
    headline: headline(context, summary, copy, progress),
    times: keyTimes(summary, clock).filter(([, time]) => isFilm || time),
    scenes: progress ? sceneFacts(context, progress) : [],
    shots: counts.flatMap(([label, number]): Facts => (isFilm || number > 0 ? [[label, String(number)]] : [])),
    money: moneyFacts(context, copy),
    owed: owedFacts(context, summary.shots, copy),
  };
}
