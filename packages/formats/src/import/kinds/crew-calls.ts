import { parseClock } from '@shootday/core';
import { once } from '../../sheets/once';
import { withholdsCall } from '../../sheets/trade-words';
import { isToBeConfirmed, mentions } from '../../sheets/words';
import { clocksIn } from '../facts';
import { timeAbove } from '../key-times';
import type { Line } from '../line';
import { quoted } from '../quoting';
import type { Worksheet } from '../worksheet';

const namesCall = mentions('call, arriv, on site, report');

/** The nearest to a call comes first. */
const OWN_TIMES = ['makeUpTime', 'onSetTime', 'pickUpTime'];

/** The crew's call would bring an actor in after they are needed, or a child hours before. */
function callAtOwnTime(sheet: Worksheet): void {
  const fields = sheet.lines.map(({ values }) => OWN_TIMES.find((field) => values[field]));
  const headings = OWN_TIMES.filter((field) => fields.includes(field)).map((field) => sheet.heading(field));
  if (sheet.has('callTime') || headings.length === 0) return;
  const message = `With no call in the file, each person is called at their ${headings.join(' or ')} time.`;
  if (sheet.assume('calls', message, 'Leave the calls blank'))
    for (const [at, { values }] of sheet.lines.entries()) values.callTime = values[fields[at] ?? 'callTime'];
}

/** A list with no calls of its own may give one for everyone above it. */
function callTogether(sheet: Worksheet): void {
  const { time: call } = timeAbove(sheet, 'call') ?? {};
  const hasOwn = (line: Line): unknown =>
    sheet.text(line, 'callTime') || line.values.callTime || line.cells.some((cell) => clocksIn(cell)[0]);
  if (!call || sheet.lines.some(hasOwn)) return;
  const message = `With no calls in the list, each person is called at ${call}, which stands above it.`;
  if (sheet.assume('calls', message, 'Leave the calls blank'))
    for (const { values } of sheet.lines) values.callTime = call;
}

/** The call in a section's head: "Glam - 8:30am call". */
export function callIn(section = ''): string | undefined {
  const [time = '', another] = namesCall(section) ? clocksIn(section) : [];
  return another ? undefined : parseClock(time);
}

function callBySection(sheet: Worksheet): void {
  const callOf = once(callIn);
  for (const line of sheet.lines.filter((each) => callOf(each.section) && !sheet.text(each, 'callTime'))) {
    const cause = `The call, ${callOf(line.section)}, is taken from ${quoted(line.section ?? '')}.`;
    if (sheet.assumeAt(line, undefined, 'section call', cause, 'Leave the calls blank'))
      line.values.callTime = callOf(line.section);
  }
}

/** Everyone who is booked has a call, even if the file says that they are only on call. */
export function reviewMissingCalls(sheet: Worksheet): void {
  for (const line of sheet.lines) {
    const [text, column] = [sheet.text(line, 'callTime'), sheet.mapping.indexOf('callTime')];
    if (line.values.callTime || !(withholdsCall(text) || isToBeConfirmed(text))) continue;
    const message = `Row ${line.row + 1}: ${quoted(text)} is no time, so someone new gets the crew’s call.`;
    sheet.guess('no call', message, [sheet.omitting([line], 'Leave the row out')], [{ row: line.row, column }]);
  }
}

/** Gives a call to those who have none in a cell of their own. */
export function inferCalls(sheet: Worksheet): void {
  callAtOwnTime(sheet);
  callBySection(sheet);
  callTogether(sheet);
}
