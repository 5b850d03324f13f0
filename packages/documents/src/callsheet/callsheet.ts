import {
  CALLSHEET_NOTE_LABELS,
  type CallsheetCopy,
  type CallsheetNoteKind,
  type CallsheetRevision,
  type CastStatus,
  callsheetNote,
  clockChangeNote,
  type Day,
  dateIn,
  dayLabel,
  daylight,
  dayWeather,
  formatDate,
  generalCall,
  groupBy,
  isForEveryone,
  keyContacts,
  type Location,
  line,
  lunchCount,
  mapLink,
  notesOn,
  orderedAttachments,
  orderedLocations,
  type Shoot,
  type WorkspaceSettings,
  weatherCredit,
  weatherText,
  workBlocks,
} from '@shootday/core';
import {
  type Content,
  type Html,
  html,
  masthead,
  multiline,
  type Paperwork,
  paperClock,
  paperwork,
  tableSection,
} from '../layout';
import { castSections, clientSection, crewSection } from './people-sections';
import { whyOff } from './personal-call';
import { elementsSection, nextDaySection, scheduleSection } from './schedule-sections';

export interface CallsheetSource {
  settings: WorkspaceSettings;
  day: Day;
  /** Without one, the sheet says that it is a draft. */
  revision?: CallsheetRevision;
  /** A draft's. A revision has its own. */
  statuses?: CastStatus[];
  /** The default is the crew's. */
  copy?: CallsheetCopy;
  nextDay?: Day;
  /** A data URI, since iOS prints no image from a file. */
  logo?: string;
}

const CSS = `
.sheet h2 { margin-top: 8px; }
.sheet .brand { display: flex; align-items: flex-start; gap: 12px; }
.sheet .brand .masthead { flex: 1; min-width: 0; }
.sheet .brand img { height: 48px; max-width: 140px; object-fit: contain; }
.sheet .top td { padding: 5px 7px; }
.sheet .pair { display: flex; justify-content: space-between; gap: 8px; }
.sheet .pair b { flex-shrink: 0; }
.sheet td.call { text-align: center; vertical-align: middle; }
.sheet .call .time { font-size: 30px; font-weight: 700; line-height: 1.15; }
.sheet a { text-decoration: underline; }
.sheet .date { font-size: 8px; white-space: nowrap; }
.sheet .key { margin-top: 2px; font-size: 8px; }
.sheet .notes { margin-top: 6px; }
.sheet .notes td { padding: 4px 7px; }
.sheet td.department { background: #f3f3f3; font-weight: 700; }
`;

const kindOf = (copy?: CallsheetCopy): string => (copy === 'client' ? 'Client’s callsheet' : 'Callsheet');

export function callsheetTitle(shoot: Shoot, revision?: CallsheetRevision, copy?: CallsheetCopy): string {
  const edition = revision ? (revision.number > 1 ? `, revision ${revision.number}` : '') : ', draft';
  return `${kindOf(copy)}: ${shoot.title}, ${formatDate(shoot.date)}${edition}`;
}

function heading({ settings, day: { shoot }, revision, logo, copy }: CallsheetSource): Html {
  const issued = revision
    ? `Revision ${revision.number} · ${formatDate(dateIn(revision.issuedAt, shoot.timeZone), 'short')}, ${paperClock(settings, shoot)(revision.issuedAt)}`
    : 'Draft, not yet sent';
  const detail = html`<b>${formatDate(shoot.date, 'long')}</b><br>${issued}`;
  return html`<div class="brand">${logo && html`<img src="${logo}" alt="">`}${masthead(settings.name, shoot, line(kindOf(copy), dayLabel(shoot)), detail)}</div>`;
}

const pair = (name: Content, value: string | undefined): Content =>
  value !== '' && html`<div class="pair"><span>${name}</span><b>${value}</b></div>`;

function weatherBox({ settings, day, revision }: CallsheetSource): Content {
  const clock = paperClock(settings, day.shoot);
  const { sunrise, sunset } = daylight(day);
  const note = callsheetNote(day, 'weather');
  const weather = revision ? revision.weather : dayWeather(day);
  const forecast =
    weather &&
    html`<p>${weatherText(settings, weather, clock)}</p><p class="key">${weatherCredit(day.shoot, weather, clock)}</p>`;
  return (
    Boolean(sunrise ?? sunset ?? weather ?? note) &&
    html`<td style="width:${weather ? 25 : 19}%"><p class="label">${note || weather ? 'Weather' : 'Sun'}</p>${pair('Sunrise', clock(sunrise))}${pair('Sunset', clock(sunset))}${forecast}${fitsWeatherBox(note) && html`<p>${multiline(note)}</p>`}</td>`
  );
}

const fitsWeatherBox = (note: string): boolean => note.length <= 160 && note.split('\n').length <= 6;

function topBoxes(source: CallsheetSource): Html {
  const { settings, day, copy } = source;
  const clock = paperClock(settings, day.shoot);
  const startOf = (type: string): string => clock(workBlocks(day).find((block) => block.type === type)?.plannedStart);
  const contacts = keyContacts(day).map(({ role, personName, phone }) => pair(line(role, personName), phone));
  const [call, advice] = day.shoot.calledOff
    ? ['Off', whyOff(day.shoot)]
    : [clock(generalCall(day)) || '–', 'Check your own call below'];
  return html`<table class="top"><tbody><tr>
    ${contacts.length > 0 && html`<td style="width:37%"><p class="label">Key contacts</p>${contacts}</td>`}
    <td class="call"><p class="label">General call</p><p class="time">${call}</p><p>${advice}</p></td>
    <td style="width:16%"><p class="label">The day</p>${pair('First shot', startOf('scene'))}${pair('Lunch', startOf('lunch'))}${pair('Wrap', clock(day.shoot.wrapTime))}${copy !== 'client' && pair('Lunch count', String(lunchCount(day)))}</td>
    ${weatherBox(source)}
  </tr></tbody></table>`;
}

const fitsABox = (text: string): boolean => text.length <= 800 && text.split('\n').length <= 14;

/** Boxes side by side. One with nothing to say vanishes, and a long one runs on as text, since a box cannot cross pages. */
function noteBoxes(notes: [label: string, text: string][]): Content {
  const cells = notes.flatMap(([label, text]) =>
    text && fitsABox(text) ? [html`<td><p class="label">${label}</p><p>${multiline(text)}</p></td>`] : [],
  );
  return [
    cells.length > 0 && html`<div class="notes together"><table><tbody><tr>${cells}</tr></tbody></table></div>`,
    notes.map(([label, text]) => !fitsABox(text) && html`<h2>${label}</h2><p class="long">${multiline(text)}</p>`),
  ];
}

function hospitals(locations: readonly Location[]): string {
  const served = groupBy(locations, ({ hospital }) => hospital);
  const lines = [...served].map(
    ([hospital, places]) =>
      hospital && (served.size > 1 ? `${places.map(({ name }) => name).join(', ')}: ${hospital}` : hospital),
  );
  return lines.filter(Boolean).join('\n');
}

function locationSection(locations: readonly Location[]): Content {
  return tableSection(locations.length > 1 ? 'Locations' : 'Location', locations, [
    { head: 'Place', width: 3, cell: ({ name }) => html`<b>${name}</b>` },
    { head: 'Address', width: 7, optional: true, cell: ({ address }) => address },
    { head: 'Parking', width: 6, optional: true, cell: ({ parking }) => parking },
    {
      head: 'On-site contact',
      width: 6,
      optional: true,
      cell: (place) => line(place.onSiteContactName, place.onSiteContactPhone),
    },
    {
      head: 'Map',
      width: 1.2,
      optional: true,
      cell: (place) => mapLink(place) && html`<a href="${mapLink(place)}">Map</a>`,
    },
  ]);
}

/** The one template behind the planner's preview, the server's PDF and the phone's. */
export function callsheetPaperwork(source: CallsheetSource): Paperwork {
  const { settings, day, revision, nextDay, copy = 'crew' } = source;
  const { shoot } = day;
  const note = (kind: CallsheetNoteKind): [string, string] => [
    CALLSHEET_NOTE_LABELS[kind],
    notesOn(copy).includes(kind) ? callsheetNote(day, kind) : '',
  ];
  const locations = orderedLocations(day);
  const attached = orderedAttachments(day)
    .filter(isForEveryone)
    .map(({ name }) => name);
  const body = [
    heading(source),
    topBoxes(source),
    noteBoxes([['Nearest hospital', hospitals(locations)], note('safety')]),
    noteBoxes([['Clock change', clockChangeNote(day) ?? ''], note('general')]),
    !fitsWeatherBox(callsheetNote(day, 'weather')) && noteBoxes([note('weather')]),
    locationSection(locations),
    scheduleSection(settings, day),
    castSections(settings, day, copy, (revision ? revision.castStatuses : source.statuses) ?? []),
    clientSection(settings, day),
    copy === 'crew' && [elementsSection(day), crewSection(settings, day)],
    noteBoxes([note('departments'), note('radio'), ['Files on your page', attached.join('\n')]]),
    nextDay && nextDaySection(settings, nextDay),
    noteBoxes([note('nextDay')]),
  ];
  return paperwork(settings, callsheetTitle(shoot, revision), body, CSS);
}
