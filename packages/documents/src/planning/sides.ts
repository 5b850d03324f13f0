import {
  type Day,
  dayLabel,
  formatDate,
  line,
  type Project,
  scriptParagraphs,
  sidesOf,
  slugline,
  type Workspace,
} from '@shootday/core';
import { html, masthead, multiline, type Paperwork, paperwork } from '../layout';

// The usual screenplay margins, in 12-point Courier.
const CSS = `
.sheet .script { font-family: 'Courier Prime', 'Courier New', 'Noto Sans', monospace; font-size: 16px; line-height: 1.2; margin: 0 50px 24px 90px; }
.sheet .script .heading { font-weight: 700; margin-top: 24px; }
.sheet .script .action { margin-top: 16px; }
.sheet .script .character { margin: 16px 0 0 200px; }
.sheet .script .parenthetical { margin: 0 180px 0 150px; }
.sheet .script .dialogue { margin: 0 140px 0 96px; }
`;

export function sidesPaperwork({ settings }: Workspace, day: Day, project: Project): Paperwork {
  const { shoot } = day;
  const scenes = sidesOf(day, project).map(({ block, text }) => {
    // A heading or a name never ends a page.
    const groups = [[html`<p class="heading">${slugline(block)}</p>`]];
    for (const { kind, text: words } of scriptParagraphs(text)) {
      groups[groups.length - 1]?.push(html`<p class="${kind}">${multiline(words)}</p>`);
      if (kind === 'action' || kind === 'dialogue') groups.push([]);
    }
    return html`<div class="script">${groups.map((group) => html`<div class="together">${group}</div>`)}</div>`;
  });
  const body = [
    masthead(settings.name, shoot, 'Sides', line(formatDate(shoot.date, 'long'), dayLabel(shoot))),
    scenes.length > 0 ? scenes : html`<p>None of this day’s scenes has a text. Import the script into the project.</p>`,
  ];
  return paperwork(settings, `Sides: ${shoot.title}, ${formatDate(shoot.date)}`, body, CSS);
}
