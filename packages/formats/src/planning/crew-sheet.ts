import {
  ContactFields,
  clockIn,
  type Day,
  groupBy,
  isMinor,
  type Matcher,
  orderAfter,
  orderedBookings,
  personKey,
  SAME_PERSON,
  type Step,
  step,
  timeOnDay,
  type Workspace,
} from '@shootday/core';
import { Doubt } from '../sheets/cell-type';
import type { SheetRow } from '../sheets/column';
import { once } from '../sheets/once';
import { locationFinder, locationNames } from './location-sheet';
import { byOrder, given, gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from './plan-sheet';
import { sceneNames } from './scene-names';

export const SAME_PERSON_ROW = SAME_PERSON as readonly Matcher<SheetRow>[];

export const UNNAMED = { personName: 'To be named' };

/** A longer list is a crowd. It would swamp the address book, which every staff phone downloads. */
const MAX_REMEMBERED = 1000;

const nameOf = ({ personName }: { personName?: unknown }): string => personKey({ personName: String(personName) });

export function crewSheet(day: Day, workspace?: Workspace): PlanSheet {
  const columns = gridColumns('crew');
  const bookings = orderedBookings(day);
  const scenes = sceneNames(day);
  const clock = once((instant: string | undefined) => instant && clockIn(instant, day.shoot.timeZone));
  const rows = bookings.map((booking) =>
    rowOf(booking, columns, {
      callTime: clock(booking.callTime),
      pickUpTime: clock(booking.pickUpTime),
      makeUpTime: clock(booking.makeUpTime),
      onSetTime: clock(booking.onSetTime),
      hardOut: clock(booking.hardOut),
      isMinor: isMinor(booking),
      location: day.locations.get(booking.locationId)?.name,
      scenes: booking.blockIds?.flatMap((id) => scenes.byId.get(id) ?? []),
    }),
  );
  const booked = new Set(bookings.map(({ personName }) => personName));

  return {
    kind: 'crew',
    currency: day.shoot.currency,
    date: day.shoot.date,
    columns,
    rows,
    // Within one day, a corrected address is likelier than a namesake, if no role tells them apart.
    matchers: [...SAME_PERSON_ROW, { key: nameOf, provided: (a, b) => !a.role && !b.role }],
    names: {
      personName:
        workspace?.contacts.all().flatMap(({ personName }) => (booked.has(personName) ? [] : personName)) ?? [],
      guardianName: [...booked],
      location: locationNames(day, workspace),
      scenes: [...scenes.byId.values()],
    },
    respell: (row) =>
      Array.isArray(row.scenes)
        ? { ...row, scenes: row.scenes.map((name) => scenes.byId.get(scenes.find(name)?.id ?? '') ?? name) }
        : row,
    check(field, value) {
      const named = field === 'scenes' ? [value].flat() : [];
      const unknown = named.find((name) => !scenes.find(name));
      if (unknown === undefined) return undefined;
      const known = named.filter(scenes.find).join('; ');
      return new Doubt(`names “${unknown}”, which is not on this day’s schedule`, [
        { label: 'Keep this day’s scenes', text: known },
      ]);
    },
    write(edits, { newId, fromFile, time: instantOf = (at) => timeOnDay(day, at) }) {
      const steps: Step[] = [];
      const time = once(instantOf);
      const locationId = locationFinder('location', day.locations, workspace, { newId, fromFile }, steps);
      const edited = edits.map(({ values }) => values);
      const namesGuardian = edited.some(({ guardianName }) => guardianName);
      const people = groupBy<Record<string, unknown>, string>(namesGuardian ? [...edited, ...rows] : [], nameOf);
      const contacts = groupBy(workspace?.contacts.all() ?? [], nameOf);
      const end = orderAfter(bookings);

      for (const [index, { id, values, corrects }] of edits.entries()) {
        const { scenes: inScenes, location, ...fields } = values;
        const [guardian] = (values.guardianName && people.get(nameOf({ personName: values.guardianName }))) || [];
        const [contact, namesake] = (!values.email && !values.phone && contacts.get(nameOf(values))) || [];
        const known = contact && !namesake ? ContactFields.parse(contact) : UNNAMED;
        const booking = {
          ...fields,
          guardianEmail: values.guardianEmail === undefined ? guardian?.email : values.guardianEmail,
          guardianPhone: values.guardianPhone === undefined ? guardian?.phone : values.guardianPhone,
          callTime: given(values.callTime, time) ?? undefined,
          pickUpTime: given(values.pickUpTime, time),
          makeUpTime: given(values.makeUpTime, time),
          onSetTime: given(values.onSetTime, time),
          hardOut: given(values.hardOut, time),
          locationId: given(location, locationId),
          blockIds: inScenes && [inScenes].flat().flatMap((name) => scenes.find(name)?.id ?? []),
        };
        const saving = saveSteps('booking', id, booking, !day.bookings.get(id) && { ...known, order: end + index });
        steps.push(...saving.map((each) => (corrects ? { ...each, type: 'booking.correct' } : each)));
        if (values.callTime === null && !fromFile && day.bookings.get(id))
          steps.push(step('booking.resetCall', { id }));
      }
      const ids = edits.map(({ id }) => id);
      if (workspace && ids.length > 0 && ids.length <= MAX_REMEMBERED)
        steps.push(step('addressBook.remember', { ids }));
      return steps;
    },
    remove: removeSteps('booking'),
    ...byOrder('booking', bookings, UNNAMED),
  };
}
