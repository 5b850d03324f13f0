import {
  cardStanding,
  type Day,
  decimalHours,
  isOnPayroll,
  minorsWorkMinutes,
  plainAmount,
  sortBy,
  sum,
  type TimeCard,
} from '@shootday/core';
import { timeCell } from '../wrap/time-cell';
import { type CsvCell, writeCsv } from './write-csv';

export interface DaysCards {
  day: Day;
  cards: TimeCard[];
}

/** One row for each day that a person worked, with a pair of columns for each overtime factor. */
export function payrollCsv(days: readonly DaysCards[]): string {
  const worked = days.flatMap(({ day, cards }) =>
    cards.flatMap((card) => (isOnPayroll(card) ? { ...card, shoot: day.shoot } : [])),
  );
  const factors = sortBy(
    [...new Set(worked.flatMap(({ pay }) => pay?.terms.steps.map(({ factor }) => factor) ?? []))],
    Number,
  );
  type Card = (typeof worked)[number];
  type Column = [title: string, cell: (card: Card) => CsvCell];
  const money = (title: string, amountOf: (card: Card) => number | undefined): Column => [
    title,
    (card) => {
      const amount = amountOf(card);
      return amount === undefined ? '' : plainAmount(amount, card.shoot.currency);
    },
  ];
  const overtime = ({ pay }: Card, factor: number, figure: 'minutes' | 'amount'): number | undefined =>
    pay && sum(pay.overtime, (step) => (step.factor === factor ? step[figure] : 0));
  const columns: Column[] = [
    ['Date', ({ shoot }) => shoot.date],
    ['Name', ({ booking }) => booking.personName],
    ['Department', ({ booking }) => booking.department],
    ['Role', ({ booking }) => booking.role],
    ['Call', ({ shoot, booking }) => timeCell(shoot, booking.callTime)],
    ['In', ({ shoot, booking }) => timeCell(shoot, booking.checkedInAt)],
    ...[0, 1].flatMap((index): Column[] => [
      [`Meal ${index + 1} start`, ({ shoot, meals }) => timeCell(shoot, meals[index]?.start)],
      [`Meal ${index + 1} end`, ({ shoot, meals }) => timeCell(shoot, meals[index]?.end)],
    ]),
    ['Out', ({ shoot, booking }) => timeCell(shoot, booking.checkedOutAt)],
    ['Meal minutes', ({ mealMinutes }) => mealMinutes],
    ['Hours worked', ({ minutesWorked }) => decimalHours(minutesWorked)],
    money('Day rate', ({ pay }) => pay?.terms.dayRate),
    ['Hours in the rate', ({ pay }) => pay?.terms.hours],
    ...factors.flatMap((factor): Column[] => [
      [`Hours at ${factor}x`, (card) => decimalHours(overtime(card, factor, 'minutes'))],
      money(`Pay at ${factor}x`, (card) => overtime(card, factor, 'amount')),
    ]),
    ['Late meal periods', ({ gap, lateMealPeriods }) => (gap ? '' : lateMealPeriods)],
    money('Late meal pay', ({ pay }) => pay?.lateMeals),
    money('Pay', ({ pay }) => pay?.total),
    money('Approved', ({ record }) => record?.approval?.amount),
    ['Currency', ({ shoot }) => shoot.currency],
    ['Rest short by minutes', ({ shortRestMinutes }) => shortRestMinutes],
    ['Minor’s work minutes', minorsWorkMinutes],
    ['Minor’s school minutes', ({ booking }) => booking.schoolMinutes],
    ['Minor’s rest minutes', ({ booking }) => booking.restMinutes],
    ['Status', (card) => cardStanding(card).label],
  ];
  return writeCsv([columns.map(([title]) => title), ...worked.map((card) => columns.map(([, cell]) => cell(card)))]);
}
