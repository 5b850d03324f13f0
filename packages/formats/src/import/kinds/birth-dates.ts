import { count, daysLater, formatDate, isMinor } from '@shootday/core';
import { BLANK, Doubt, type Offer, offerOf } from '../../sheets/cell-type';
import { describeDoubt } from '../../sheets/column';
import { type DateMeanings, meaningsOfDate } from '../../sheets/dates';
import { BORN_ON } from '../../sheets/minors';
import { yearsOf } from '../../sheets/number-cells';
import { isWholeNumber } from '../../sheets/words';
import type { Line } from '../line';
import type { Answer } from '../reading';
import type { Worksheet } from '../worksheet';

type Order = keyof DateMeanings;

interface Birth {
  line: Line;
  field: string;
  written: string;
  meanings: DateMeanings;
}

const ORDERS: Order[] = ['dayFirst', 'monthFirst'];
const STATED: Record<Order, RegExp> = { dayFirst: /\b(dd?|tt|jj)\Wmm?\b/i, monthFirst: /\bmm?\Wdd?\Wy/i };
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const spell = (date: string): string => formatDate(date, 'plain');

function monthsOld(born: string, date: string): number {
  const month = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return month(date) - month(born) - Number(date.slice(8) < born.slice(8));
}

/** Only a minor's age is kept. A baby's is in months, since their working limits are. */
function minorsAge(born: string, date: string): number | undefined {
  const months = monthsOld(born, date);
  const age = months < 24 ? yearsOf(months, true) : Math.floor(months / 12);
  return isMinor({ age }) ? age : undefined;
}

function birthsIn(sheet: Worksheet): Birth[] {
  return sheet.lines.flatMap((line) => {
    const field = sheet.text(line, 'birthDate') ? 'birthDate' : 'notes';
    // A filled Age or Minor cell outranks a date in the notes.
    if (field === 'notes' && (sheet.text(line, 'age') || (sheet.text(line, 'isMinor') && !line.values.isMinor)))
      return [];
    const written = line.values.birthDate?.toString() ?? BORN_ON.exec(sheet.text(line, field))?.[1];
    return written ? { line, field, written, meanings: meaningsOfDate(written, Number(sheet.date.slice(0, 4))) } : [];
  });
}

/** "25/3/15", or "DD/MM" in the heading, shows that a list puts the day first, unless a date shows the opposite. */
function ordersOf(births: Birth[], heading: string): Order[] {
  const telling = births.filter(({ meanings }) => !meanings.dayFirst || !meanings.monthFirst);
  const shown = ORDERS.filter(
    (order) => STATED[order].test(heading) || telling.some(({ meanings }) => meanings[order]),
  );
  return shown.length === 1 ? shown : ORDERS;
}

function ageOf({ written, meanings }: Birth, orders: Order[], date: string): number | undefined | Doubt {
  if (isWholeNumber(written) && written.length === 5) {
    const meant = spell(daysLater(SPREADSHEET_DAY_ZERO, Number(written)));
    return new Doubt(`is a number, which a spreadsheet makes of ${meant}`, [offerOf(meant)]);
  }
  const dates = (meanings.dayFirst && meanings.monthFirst ? orders : ORDERS).flatMap((order) => meanings[order] ?? []);
  if (dates.length === 0) return new Doubt('is not a date of birth, such as 27 April 2015');
  const past = dates.filter((born) => born <= date);
  if (past.length === 0) return new Doubt(`is after ${spell(date)}, so it is no date of birth`);
  const ages = [...new Set(past.map((born) => minorsAge(born, date)))];
  if (ages.length === 1) return ages[0];
  return new Doubt(`could be ${past.map(spell).join(' or ')}, which changes their age`, past.map(spell).map(offerOf));
}

/** Gives each minor their age on the day, from a date of birth. The date itself is not kept. */
export function inferAges(sheet: Worksheet): void {
  const births = birthsIn(sheet);
  const orders = ordersOf(births, sheet.heading('birthDate'));
  for (const birth of births) {
    const { line, field, written } = birth;
    const { values } = line;
    const who = values.personName ?? 'This person';
    const retyping = ({ label, text }: Offer): Answer =>
      sheet.retyping(line, field, sheet.text(line, field).replace(written, text), label);
    const age = ageOf(birth, orders, sheet.date);

    if (age instanceof Doubt) {
      const answers = [...age.offers, BLANK].map(retyping);
      sheet.ask(line, field, `${who}’s ${describeDoubt(written, age.cause)}`, answers);
    } else if (typeof values.age === 'number' && isMinor({ age: values.age }) !== isMinor({ age })) {
      const cause = `makes ${who} ${age ?? 'an adult'} on ${spell(sheet.date)}, but their age is given as ${values.age}`;
      sheet.ask(line, field, describeDoubt(written, cause), [
        sheet.retyping(line, 'age', '', 'Follow the date'),
        retyping({ label: 'Follow the age', text: '' }),
      ]);
    } else if (age !== undefined) {
      values.age = age;
      sheet.note(line, field, `${who} is ${count(age, 'year')} old on ${spell(sheet.date)}, so is marked as a minor.`);
    }
  }
}
