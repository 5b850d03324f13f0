import {
  type Block,
  clockIn,
  count,
  type Day,
  floorToMinute,
  formatMinutes,
  HOUR,
  line,
  MINUTE,
  minutesBetween,
  numberedTitle,
  realEnd,
  sceneLine,
  toMs,
  workBlocks,
} from '@shootday/core';
import { type Content, html } from '../layout';
import type { ReportContext } from './report-context';

// Bars are borders, because a browser prints no backgrounds unless it is asked to.
export const CHART_CSS = `
.sheet .chart td { padding-top: 1px; padding-bottom: 1px; }
.sheet .chart .aside { margin: 0; }
.sheet .pair { display: flex; gap: 4px; font-size: 9px; line-height: 13px; white-space: nowrap; }
.sheet .pair .which { flex: none; width: 29px; }
.sheet .track { position: relative; height: 26px; }
.sheet th .track { height: 11px; }
.sheet .track div { position: absolute; }
.sheet .track .grid { top: -1px; height: 28px; border-left: 0.5px solid #aaa; }
.sheet .track .due { top: -1px; height: 28px; border-left: 2px solid #000; }
.sheet .track .planned { top: 2px; height: 10px; border: 0.8px solid #000; background: #fff; }
.sheet .track .actual { top: 14px; border-top: 10px solid #000; }
.sheet .track .hour { top: 0; width: 40px; margin-left: -20px; text-align: center; }
`;

const MARGIN_MS = 40 * MINUTE;
const MAX_HOUR_MARKS = 9;

type Span = readonly [start: number, end: number];

function plannedSpan({ originalStart, plannedStart, plannedMinutes }: Block): Span {
  const start = toMs(originalStart ?? plannedStart);
  return [start, start + plannedMinutes * MINUTE];
}

/** With no recorded end, a tick at its start. With no start either, as is usual at an event, a tick for each shot done. */
function actualSpans(day: Day, block: Block): Span[] {
  if (block.actualStart) return [[toMs(block.actualStart), toMs(realEnd(block) ?? block.actualStart)]];
  return day.shots
    .where('blockId', block.id)
    .flatMap(({ doneAt }): Span[] => (doneAt ? [[toMs(doneAt), toMs(doneAt)]] : []));
}

function hourMarks([from, to]: Span, timeZone: string): number[] {
  const first = floorToMinute(from) + (60 - Number(clockIn(from, timeZone).slice(3))) * MINUTE;
  const every = Math.ceil((to - from) / HOUR / MAX_HOUR_MARKS) * HOUR;
  return Array.from({ length: Math.ceil((to - first) / every) }, (_, index) => first + index * every);
}

function describeActual({ day, clock }: ReportContext, block: Block): string {
  const { actualStart } = block;
  const end = realEnd(block);
  if (actualStart) return end ? `${clock(actualStart)}–${clock(end)}` : `from ${clock(actualStart)}`;
  const ticks = actualSpans(day, block).length;
  return ticks > 0 ? `${count(ticks, 'shot')} done` : '';
}

function describeStart(block: Block): string | undefined {
  const late = block.actualStart ? minutesBetween(plannedSpan(block)[0], block.actualStart) : 0;
  return late === 0 ? undefined : `Started ${formatMinutes(Math.abs(late))} ${late > 0 ? 'late' : 'early'}`;
}

/** The original plan and what happened, as times and as a picture. */
export function planAgainstActual(context: ReportContext): Content {
  const { day, clock } = context;
  const blocks = workBlocks(day);
  if (blocks.length === 0) return null;
  const wrap = toMs(day.shoot.wrapTime);
  const moments = [wrap, ...blocks.flatMap((block) => [...plannedSpan(block), ...actualSpans(day, block).flat()])];
  const whole: Span = [Math.min(...moments) - MARGIN_MS, Math.max(...moments) + MARGIN_MS];
  const share = (length: number): string => `${((100 * length) / (whole[1] - whole[0])).toFixed(2)}%`;
  const at = (moment: number): string => `left:${share(moment - whole[0])}`;
  const bar = (kind: string, span: Span | undefined): Content =>
    span &&
    html`<div class="${kind}" style="${at(span[0])};width:${share(Math.max(span[1] - span[0], 4 * MINUTE))}"></div>`;

  const hours = hourMarks([whole[0] + MARGIN_MS - MINUTE, whole[1] - MARGIN_MS], day.shoot.timeZone);
  const rules = html`${hours.map((hour) => html`<div class="grid" style="${at(hour)}"></div>`)}<div class="due" style="${at(wrap)}"></div>`;
  const pair = (which: string, times: Content): Content =>
    html`<div class="pair"><div class="which">${which}</div><div>${times}</div></div>`;

  const rows = blocks.map((block) => {
    const planned = plannedSpan(block);
    const actual = describeActual(context, block);
    return html`<tr><td><b>${numberedTitle(block)}</b><p class="aside">${line(describeStart(block), sceneLine(block))}</p></td><td>${pair('Plan', planned.map(clock).join('–'))}${pair('Actual', actual ? html`<b>${actual}</b>` : 'not recorded')}</td><td><div class="track">${rules}${bar('planned', planned)}${actualSpans(day, block).map((span) => bar('actual', span))}</div></td></tr>`;
  });
  const axis = hours.map(
    (hour) => html`<div class="hour" style="${at(hour)}">${clock(hour).replace(/:00(?=\s)/, '')}</div>`,
  );
  return html`<div class="running"><h2>Plan against actual</h2><table class="chart"><thead><tr><th style="width:31%">Block</th><th style="width:19%">Times</th><th style="width:50%"><div class="track">${axis}</div></th></tr></thead><tbody>${rows}</tbody></table></div><p class="aside">An outline is the plan, and a solid bar what happened. A tick is a start with no recorded end, or a shot done. The heavy line is the planned wrap, ${clock(wrap)}.</p>`;
}
