import { step } from '@shootday/core';

/** The crew is called at 07:00, and the gaffer two hours before. */
export const PAID_DAY = {
  wrap: '19:00',
  blocks: [
    ['07:00', 15, 'Crew call', { type: 'crew_call' }],
    ['07:15', 270, 'Kitchen'],
    ['11:45', 60, 'Lunch', { type: 'lunch' }],
    ['12:45', 330, 'Park'],
  ],
  people: [
    ['Gus', '05:00', { role: 'Gaffer', email: 'gus@example.test' }],
    ['Rue', '07:00', { role: 'Runner', email: 'rue@example.test' }],
    ['Vera', '09:00', { role: 'Agency producer', email: 'vera@example.test' }],
  ],
};

/** The day's taps, each with its clock time. */
export function paidDayTaps({ id, person, block }) {
  const ids = ['Gus', 'Rue', 'Vera'].map((name) => person(name).id);
  const rules = { firstMealMinutes: 360, nextMealMinutes: 360, graceMinutes: 0, restMinutes: 600, mealRate: 2500 };
  return [
    ['04:00', step('deadlines.usePreset', {})],
    ['04:00', step('deadlines.edit', { id, set: rules })],
    ['04:00', step('person.edit', { id: person('Gus').personId, set: { dayRate: 60_000 } })],
    ...['05:00', '07:00', '09:00'].map((at, index) => [at, step('booking.checkIn', { id: ids[index] })]),
    ...PAID_DAY.blocks.map(([at, , title]) => [at, step('block.start', { id: block(title).id })]),
    ['18:30', step('booking.checkOut', { ids })],
  ];
}
