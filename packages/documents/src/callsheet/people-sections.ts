import {
  type Booking,
  blockTitle,
  type CallsheetCopy,
  type CastStatus,
  type Day,
  dayOutOfDaysKey,
  departmentOf,
  groupBy,
  isBackground,
  orderedBookings,
  sortBy,
  type WorkspaceSettings,
  workBlocks,
} from '@shootday/core';
import { type Column, type Content, type Html, html, tableSection } from '../layout';
import { appearsIn, castList, printedName } from './cast';
import { sheetTime } from './sheet-time';

/** Where someone reports, if not at the main location. */
function elsewhere(day: Day, { locationId }: Booking): string | undefined {
  return locationId === day.shoot.mainLocationId ? undefined : day.locations.get(locationId)?.name;
}

/** An actor who is on hold has a line and no booking. */
interface CastLine extends Partial<CastStatus> {
  booking?: Booking;
}

function castLines(day: Day, statuses: readonly CastStatus[]): CastLine[] {
  const booked = castList(day).map((booking) => {
    const { code } = statuses.find(({ number }) => number === booking.castNumber) ?? {};
    return { booking, code, number: booking.castNumber, character: booking.role };
  });
  const held = statuses.filter(({ code, number }) => code === 'H' && !booked.some((each) => each.number === number));
  return sortBy<CastLine>([...booked, ...held], ({ number = 0 }) => number);
}

function callColumns(settings: WorkspaceSettings, day: Day, copy: CallsheetCopy): Column<Booking>[] {
  const clock = sheetTime(settings, day.shoot);
  const blocks = workBlocks(day);
  const scenesOf = (booking: Booking): string =>
    blocks.flatMap((block) => (appearsIn(booking, block) ? [block.sceneNumber || blockTitle(block)] : [])).join(', ');
  const forCrew = copy === 'crew';
  return [
    { head: 'Scenes', width: 5, optional: true, cell: scenesOf },
    { head: 'Report to', width: 3, optional: true, cell: (booking) => elsewhere(day, booking) },
    { head: 'Pick-up', width: 2.4, optional: true, cell: ({ pickUpTime }) => forCrew && clock(pickUpTime) },
    { head: 'Call', width: 2.4, cell: ({ callTime }) => html`<b>${clock(callTime)}</b>` },
    { head: 'Make-up', width: 2.4, optional: true, cell: ({ makeUpTime }) => forCrew && clock(makeUpTime) },
    { head: 'On set', width: 2.4, optional: true, cell: ({ onSetTime }) => clock(onSetTime) },
  ];
}

/** Hold days are a matter of pay, so the client's copy has no statuses. */
export function castSections(
  settings: WorkspaceSettings,
  day: Day,
  copy: CallsheetCopy,
  statuses: readonly CastStatus[],
): Content {
  const calls = callColumns(settings, day, copy);
  const lines = castLines(day, copy === 'crew' ? statuses : []);
  const key = dayOutOfDaysKey(lines.map(({ code = '' }) => ({ codes: [code] })));
  return [
    tableSection('Cast', lines, [
      { head: '#', width: 0.9, cell: ({ number }) => number },
      { head: 'Name', width: 5, cell: ({ booking }) => (booking ? printedName(booking) : 'Not called today') },
      { head: 'Character', width: 4, optional: true, cell: ({ character }) => character },
      { head: 'Status', width: 1.9, optional: true, cell: ({ code }) => code },
      ...calls.map((column) => ({ ...column, cell: ({ booking }: CastLine) => booking && column.cell(booking) })),
    ]),
    key && html`<p class="key">${key}</p>`,
    tableSection('Background', copy === 'crew' ? orderedBookings(day).filter(isBackground) : [], [
      { head: 'Name', width: 5, cell: printedName },
      { head: 'As', width: 4, optional: true, cell: ({ role }) => role },
      ...calls,
    ]),
  ];
}

function plainList(heading: string, settings: WorkspaceSettings, day: Day, people: readonly Booking[]): Content {
  const clock = sheetTime(settings, day.shoot);
  return tableSection(heading, people, [
    { head: 'Role', width: 5, optional: true, cell: ({ role }) => role },
    { head: 'Name', width: 5, cell: printedName },
    { head: 'Report to', width: 3, optional: true, cell: (booking) => elsewhere(day, booking) },
    { head: 'Pick-up', width: 2.2, optional: true, cell: ({ pickUpTime }) => clock(pickUpTime) },
    { head: 'Call', width: 2.2, cell: ({ callTime }) => html`<b>${clock(callTime)}</b>` },
  ]);
}

export function clientSection(settings: WorkspaceSettings, day: Day): Content {
  return plainList(
    'Client and agency',
    settings,
    day,
    orderedBookings(day).filter(({ isClient, isTalent }) => isClient && !isTalent),
  );
}

/** A department's heading, or one of its people. */
type CrewLine = string | Booking;

const LINES_A_COLUMN = 48;
const LINES_IN_ONE_COLUMN = 10;

/** Cuts the list into columns that fit a page. A department that runs on has its heading again. */
function crewColumns(crew: readonly Booking[]): CrewLine[][] {
  const departments = groupBy(crew, departmentOf);
  const lines = crew.length + departments.size;
  const wanted = lines <= LINES_IN_ONE_COLUMN ? 1 : 2 * Math.ceil(lines / (2 * LINES_A_COLUMN));
  const height = Math.ceil(lines / wanted) + 1;
  const columns: CrewLine[][] = [];
  let column: CrewLine[] = [];
  for (const [department, people] of departments) {
    for (const [index, person] of people.entries()) {
      if (column.length + (index === 0 ? 2 : 1) > height && columns.length + 1 < wanted) {
        columns.push(column);
        column = [];
      }
      if (index === 0 || column.length === 0) column.push(index === 0 ? department : `${department}, continued`);
      column.push(person);
    }
  }
  return [...columns, column];
}

/** Crew by department, two columns to a page, as the back of a callsheet has them. */
export function crewSection(settings: WorkspaceSettings, day: Day): Content {
  const clock = sheetTime(settings, day.shoot);
  const crew = orderedBookings(day).filter(({ isTalent, isClient }) => !isTalent && !isClient);
  if (crew.length === 0) return null;

  function cells(entry: CrewLine | undefined): Html {
    if (entry === undefined) return html`<td colspan="3"></td>`;
    if (typeof entry === 'string') return html`<td colspan="3" class="department">${entry}</td>`;
    const place = elsewhere(day, entry);
    return html`<td>${entry.role}</td><td>${printedName(entry)}${place && ` (at ${place})`}${entry.pickUpTime && html` (pick-up ${clock(entry.pickUpTime)})`}</td><td><b>${clock(entry.callTime)}</b></td>`;
  }

  if (crew.every(({ department }) => !department) && crew.length <= LINES_IN_ONE_COLUMN)
    return plainList('Crew', settings, day, crew);

  const columns = crewColumns(crew);
  const pages = [...groupBy(columns, (column) => Math.floor(columns.indexOf(column) / 2)).values()];
  return pages.map((sides, page) => {
    const head = (name: string, share: number): Html => html`<th style="width:${share / sides.length}%">${name}</th>`;
    const heads = sides.map(() => [head('Role', 42), head('Name', 41), head('Call', 17)]);
    const length = Math.max(...sides.map((side) => side.length));
    const rows = Array.from({ length }, (_, row) => html`<tr>${sides.map((side) => cells(side[row]))}</tr>`);
    return html`<div class="together"><h2>${page === 0 ? 'Crew' : 'Crew, continued'}</h2><table><thead><tr>${heads}</tr></thead><tbody>${rows}</tbody></table></div>`;
  });
}
