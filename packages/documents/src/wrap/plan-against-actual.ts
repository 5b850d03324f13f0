import {
  type Block,
  clockIn,
  type Day,
  floorToMinute,
  formatMinutes,
  HOUR,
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
.sheet .track { position: relative; height: 13px; }
.sheet .track div { position: absolute; }
.sheet .track .planned { top: 0; height: 6px; border: 0.7px solid #000; }
.sheet .track .actual { top: 7px; border-top: 6px solid #000; }
.sheet .track .due { top: -2px; height: 17px; border-left: 0.8px solid #000; }
.sheet .track .hour { top: 1px; width: 50px; margin-left: -25px; text-align: center; font-size: 7px; }
`;

const MARGIN_MS = 45 * MINUTE;
const MAX_HOUR_MARKS = 7;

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

/** The original plan and what happened, as times and as a picture. */
export function planAgainstActual({ day, clock }: ReportContext): Content {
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

  const rows = blocks.map((block) => {
    const planned = plannedSpan(block);
    const late = block.actualStart ? minutesBetween(planned[0], block.actualStart) : 0;
    return html`<tr><td>${numberedTitle(block)}${sceneLine(block) && html`<p class="aside">${sceneLine(block)}</p>`}</td><td>${clock(planned[0])}–${clock(planned[1])}</td><td>${block.actualStart && `${clock(block.actualStart)}–${clock(realEnd(block))}`}</td><td class="right">${late !== 0 && `${late > 0 ? '+' : ''}${formatMinutes(late)}`}</td><td><div class="track">${bar('planned', planned)}${actualSpans(day, block).map((span) => bar('actual', span))}<div class="due" style="${at(wrap)}"></div></div></td></tr>`;
  });
  const hours = hourMarks([whole[0] + MARGIN_MS - MINUTE, whole[1] - MARGIN_MS], day.shoot.timeZone).map(
    (hour) => html`<div class="hour" style="${at(hour)}">${clock(hour)}</div>`,
  );
  return html`<h2>Plan against actual</h2><table><thead><tr><th style="width:24%">Block</th><th style="width:16%">Planned</th><th style="width:16%">Actual</th><th class="right" style="width:8%">Start</th><th style="width:36%"><div class="track">${hours}</div></th></tr></thead><tbody>${rows}</tbody></table><p class="aside">An outline is the plan, a solid bar or tick what happened, and the upright line the planned wrap, ${clock(wrap)}. A time that nobody recorded is left blank.</p>`;
}
