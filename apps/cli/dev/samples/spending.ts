import { randomUUID } from 'node:crypto';
import { type ArgsOf, type FileRef, formatMoney, projectScope, step } from '@shootday/core';
import { keepDrawing, type Storage } from '@shootday/server';
import type { SampleShoot, SampleShoots } from './script';

const DAY_RATES: Record<string, number> = {
  Camera: 90_000,
  Sound: 90_000,
  Electric: 70_000,
  Grip: 70_000,
  Production: 65_000,
  Cast: 250_000,
  Background: 25_000,
};
const USUAL_DAY_RATE = 48_000;

function drawReceipt(vendor: string, amount: number): string {
  const items = [70, 110, 90].map(
    (width, row) =>
      `<path d="M24 ${104 + row * 26}h${width}M186 ${104 + row * 26}h30" stroke="#999" stroke-width="7"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="280" font-family="monospace" font-size="16"><rect width="240" height="280" fill="#f4f1e8"/><text x="120" y="52" text-anchor="middle">${vendor}</text>${items.join('')}<path d="M24 190h192" stroke="#333" stroke-dasharray="4"/><text x="24" y="224">TOTAL</text><text x="216" y="224" text-anchor="end">${formatMoney(amount, 'USD')}</text></svg>`;
}

/** The locations crew came early, and three of them have gone home. */
function addTimeCards(shoot: SampleShoot): void {
  const by = shoot.script.member('producer');
  const actions = shoot.day.bookings
    .all()
    .flatMap(({ personId: id, department = '', isClient }) =>
      id && !isClient ? step('person.correct', { id, set: { dayRate: DAY_RATES[department] ?? USUAL_DAY_RATE } }) : [],
    );
  shoot.act('batch', { summary: 'Set the day rates', actions }, { by });
  const ids = ['Dario Moorcroft', 'Sami Elmsly', 'Rosa Elmsly'].map((name) => shoot.person(name).id);
  shoot.act('booking.checkOut', { ids }, { at: '11:15' });
  shoot.act('timeCard.approve', { ids: ids.slice(0, 1) }, { at: '11:25', by });
}

export async function addSpending({ dayOne }: SampleShoots, storage: Storage): Promise<void> {
  const { script } = dayOne;
  const by = script.member('producer');
  const scope = projectScope(dayOne.day.shoot.projectId ?? '');
  for (const line of [
    { category: 'Crew', description: 'Prep and wrap', quantity: 3, unit: 'people', periods: 4, rate: 55_000 },
    { category: 'Post-production', description: 'Edit, grade and mix', amount: 1_400_000 },
    { category: 'Insurance', description: 'Production cover', amount: 240_000 },
  ])
    script.play(by, step('budgetLine.add', { ...line, id: randomUUID() }, scope));

  const personId = (name: string): string => dayOne.day.bookings.get(dayOne.person(name).id)?.personId ?? name;
  const photo = (vendor: string, amount: number): Promise<FileRef | undefined> =>
    keepDrawing({ storage }, script.workspace.settings.id, drawReceipt(vendor, amount));
  const floatId = randomUUID();
  dayOne.act('float.add', { id: floatId, personId: personId('Lev Larkin'), amount: 50_000 }, { at: '06:40', by });

  const expenses: [
    at: string,
    category: string,
    vendor: string,
    amount: number,
    more: Partial<ArgsOf<'expense.add'>>,
  ][] = [
    ['06:45', 'Locations', 'City film office', 93_500, { paidWith: 'card', note: 'Park permit' }],
    ['07:20', 'Catering', 'Corner Coffee', 4200, { floatId }],
    ['09:05', 'Art', 'Quick Print', 29_000, { paidWith: 'own_money', personId: personId('Bram Juniper'), tax: 2516 }],
    ['10:10', 'Catering', 'Hill Street Market', 11_850, { floatId, note: 'Fruit and water' }],
    ['11:00', 'Catering', 'Juniper Catering', 90_000, { paidWith: 'invoice', note: 'Deposit' }],
  ];
  for (const [at, category, vendor, amount, more] of expenses) {
    const categoryId = dayOne.day.budgetCategories.where('name', category)[0]?.id ?? category;
    dayOne.act(
      'expense.add',
      { ...more, id: randomUUID(), categoryId, vendor, amount, receipt: await photo(vendor, amount) },
      { at },
    );
  }
  dayOne.act(
    'expense.send',
    {
      id: randomUUID(),
      personId: personId('Dario Moorcroft'),
      amount: 6480,
      note: 'Fuel for the van',
      receipt: await photo('Ridge Fuel', 6480),
    },
    { at: '11:30', by: { ...dayOne.person('Dario Moorcroft'), role: 'guest' } },
  );
  addTimeCards(dayOne);
}
