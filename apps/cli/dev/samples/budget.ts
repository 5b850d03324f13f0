import { randomUUID } from 'node:crypto';
import { type ArgsOf, type Decision, overageText } from '@shootday/core';
import { importSteps, readFile } from '@shootday/formats';
import budget from './commercial/budget.csv?raw';
import budgetLines from './commercial/budget-lines.csv?raw';
import type { SampleShoot, SampleShoots } from './script';

type Request = Omit<ArgsOf<'budgetChange.request'>, 'id' | 'categoryId'>;

function request(shoot: SampleShoot, at: string, category: string, fields: Request, decision?: Decision): string {
  const id = randomUUID();
  const categoryId = shoot.day.budgetCategories.where('name', category)[0]?.id ?? category;
  shoot.act('budgetChange.request', { ...fields, id, categoryId }, { at });
  if (decision) shoot.act('budgetChange.decide', { id, decision }, { at, by: shoot.script.member('producer') });
  return id;
}

export async function addBudget({ dayOne, dayTwo }: SampleShoots): Promise<void> {
  const { script } = dayOne;
  for (const shoot of [dayOne, dayTwo]) {
    const actions = importSteps(
      shoot.day,
      readFile(new TextEncoder().encode(shoot === dayOne ? budgetLines : budget), 'budget'),
      {
        newId: randomUUID,
      },
    );
    shoot.act('batch', { summary: 'Import the budget', actions }, { by: script.member('producer') });
  }

  request(
    dayOne,
    '07:50',
    'Camera',
    { amount: -35_000, reason: 'The second monitor never came', payer: 'vendor', payerNote: 'Credit note promised' },
    'approved',
  );
  request(dayOne, '08:20', 'Grip and electric', { amount: 90_000, reason: 'A crane for the kite shot' }, 'rejected');
  const id = request(
    dayOne,
    '09:10',
    'Art',
    {
      amount: 42_000,
      reason: 'New cereal boxes, with the revised logo',
      payer: 'client',
      lines: [
        { description: 'Printing twelve boxes', amount: 29_000 },
        { description: 'Courier', amount: 6_000 },
      ],
      markupPercent: 20,
    },
    'approved',
  );
  for (const change of dayOne.day.budgetChanges.where('id', id)) {
    const words = overageText(script.workspace.settings.name, dayOne.day.shoot, change);
    const answer = {
      id,
      words,
      answer: 'agreed',
      name: 'Vera Northway',
      ipAddress: '192.0.2.14',
      browser: 'A sample',
    } as const;
    dayOne.act('budgetChange.answer', answer, { at: '09:14', by: { id, role: 'guest' } });
  }
  request(dayOne, '11:20', 'Catering', {
    amount: 50_000,
    reason: 'Twelve more lunches, for the agency',
    payer: 'client',
  });
}
