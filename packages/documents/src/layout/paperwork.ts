import {
  type Billing,
  billingLine,
  clockIn,
  dateIn,
  formatDate,
  type Moment,
  type Shoot,
  type WorkspaceSettings,
} from '@shootday/core';
import { type Content, Html, html, htmlDocument } from './html';

/** A printed document, ready for the server's PDF engine, a browser or expo-print. */
export interface Paperwork {
  title: string;
  paper: WorkspaceSettings['paper'];
  css: string;
  body: string;
}

// Only what all three engines lay out alike: blocks, flex and fixed tables. Black on white, for a cheap printer.
// The PDF engine breaks a page only where lines leave a gap, so long text is set more openly.
// It measures text inside an exact border and draws it inside a rounded one, so borders are whole pixels.
const PAPER_CSS = `
.sheet, .sheet * { box-sizing: border-box; }
.sheet { font-family: 'Noto Sans', system-ui, sans-serif; font-size: 10px; line-height: 1.3; color: #000; width: 100%; overflow-wrap: anywhere; }
.sheet h1, .sheet h2, .sheet p { margin: 0; }
.sheet h1 { font-size: 20px; font-weight: 700; line-height: 1.15; }
.sheet h2 { font-size: 10px; font-weight: 700; text-transform: uppercase; letter-spacing: 0.6px; margin: 10px 0 3px; break-after: avoid; }
.sheet a { color: #000; }
.sheet table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 10px; }
.sheet tr { break-inside: avoid; }
.sheet th, .sheet td { border: 1px solid #000; padding: 2px 4px; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
.sheet th { background: #e8e8e8; font-size: 8px; font-weight: 700; text-transform: uppercase; letter-spacing: 0.3px; }
.sheet .banner td { background: #dcdcdc; font-weight: 700; padding-top: 4px; padding-bottom: 4px; }
.sheet .banner b { font-weight: 700; }
.sheet .long { line-height: 1.5; }
.sheet .right { text-align: right; }
.sheet .new-page { break-before: page; }
.sheet .together, .sheet .masthead, .sheet img { break-inside: avoid; }
.sheet .masthead { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; border-bottom: 2px solid #000; padding-bottom: 6px; margin-bottom: 8px; }
.sheet .masthead > div { flex: 1 1 0; min-width: 0; }
.sheet .masthead > .right { flex: 0 0 auto; max-width: 45%; }
.sheet .label { font-size: 8px; font-weight: 700; text-transform: uppercase; letter-spacing: 0.5px; }
.sheet .figure { font-size: 14px; font-weight: 700; }
`;

export function paperwork(settings: WorkspaceSettings, title: string, body: Content, css = ''): Paperwork {
  return { title, paper: settings.paper, css: PAPER_CSS + css, body: html`<div class="sheet">${body}</div>`.markup };
}

export function masthead(
  company: Content,
  { title, billing }: { title: Content; billing?: Billing },
  kind: Content,
  detail: Content,
): Html {
  return html`<div class="masthead"><div><p class="label">${company}</p><h1>${title}</h1><p>${billingLine(billing)}</p></div><div class="right"><p class="figure">${kind}</p><p>${detail}</p></div></div>`;
}

/** The whole page, for a browser or expo-print. */
export function printable({ title, paper, css, body }: Paperwork): string {
  const numbers = '@bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8px sans-serif; }';
  const page = `@page { size: ${paper}; margin: 10mm; ${numbers} } body { margin: 0; background: #fff; } @media screen { body { padding: 10mm; } }`;
  return htmlDocument({ title, css: page + css, body: new Html(body) });
}

// File systems allow 255 bytes, and a Chinese character takes three.
const MAX_NAME_LENGTH = 80;

/** A title as a file name that every system accepts. */
export function fileName(title: string, extension: string): string {
  const safe = [...title.replace(/[\\/:*?"<>|\s]+/g, ' ')].filter((character) => character >= ' ');
  return `${
    safe
      .slice(0, MAX_NAME_LENGTH)
      .join('')
      .replace(/^[ .]+|[ .]+$/g, '') || 'Untitled'
  }.${extension}`;
}

/** Set time, in the workspace's 12- or 24-hour format. Blank where there is no time. */
export function paperClock(settings: WorkspaceSettings, shoot: Shoot): (moment: Moment | undefined) => string {
  return (moment) => (moment === undefined ? '' : clockIn(moment, shoot.timeZone, settings.twelveHour));
}

/** Set time with its date, for what may have happened on another day. */
export function paperMoment(settings: WorkspaceSettings, shoot: Shoot): (moment: Moment | undefined) => string {
  const clock = paperClock(settings, shoot);
  return (moment) => (moment === undefined ? '' : `${formatDate(dateIn(moment, shoot.timeZone))}, ${clock(moment)}`);
}
