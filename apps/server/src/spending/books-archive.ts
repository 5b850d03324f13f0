import {
  currencyOf,
  type Day,
  orderedExpenses,
  owedOutOfPocket,
  PDF,
  previousShootId,
  timeCardsOf,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { costSheets, expensesCsv, type NumberedExpense, payrollCsv } from '@shootday/formats';
import { imageTypeOf } from '../files/clean-image';
import type { ZipEntry } from '../files/send-file';
import { uploadKey } from '../files/uploads';
import type { OpenedProject } from '../projects/project-of';
import type { Services } from '../services';
import { costWorkbook } from './cost-workbook';

async function* receiptsAndTheirList(
  { storage }: Services,
  { workspace, project }: OpenedProject,
  expenses: readonly NumberedExpense[],
): AsyncGenerator<ZipEntry> {
  const listed: NumberedExpense[] = [];
  for (const expense of expenses) {
    const { number, receipt, date, vendor = '' } = expense;
    const bytes = receipt && (await storage.read(uploadKey(workspace.settings.id, receipt)));
    const extension = (bytes && (imageTypeOf(bytes) ?? PDF).split('/')[1]) ?? '';
    const path = bytes && `Receipts/${fileName(`${String(number).padStart(4, '0')} ${date} ${vendor}`, extension)}`;
    if (bytes && path) yield { path, bytes };
    listed.push({ ...expense, path });
  }
  yield { path: 'Expenses.csv', text: expensesCsv(workspace, project, listed) };
}

async function* timeCards(
  { printer }: Services,
  { workspace, project, days }: OpenedProject,
): AsyncGenerator<ZipEntry> {
  const before = ({ shoot }: Day): Day | undefined =>
    days.find((day) => day.shoot.id === previousShootId(project, shoot.id));
  for (const [index, day] of days.entries()) {
    if (!day.bookings.all().some(({ checkedInAt }) => checkedInAt)) continue;
    const { content } = await printer.print('timeCards', workspace, project, day, before(day));
    yield { path: `Time cards/${index + 1} ${day.shoot.date}.pdf`, bytes: content };
  }
  yield {
    path: 'Payroll.csv',
    text: payrollCsv(days.map((day) => ({ day, cards: timeCardsOf(day, project, before(day)) }))),
  };
}

/** All that an accountant needs to close a project. Each file is made as the download reaches it. */
export async function* booksArchive(services: Services, books: OpenedProject): AsyncGenerator<ZipEntry> {
  const { printer, clock } = services;
  const { workspace, project, days } = books;
  const expenses = orderedExpenses(project.expenses)
    .filter(({ status }) => status === 'accepted')
    .map((expense, index) => ({ ...expense, number: index + 1 }));
  yield {
    path: 'Cost report.pdf',
    bytes: (await printer.print('costReport', workspace, project, clock(), ...days)).content,
  };
  yield {
    path: 'Cost report.xlsx',
    bytes: await costWorkbook(costSheets(workspace, project, days), currencyOf(workspace, project)),
  };
  if (project.floats.size + owedOutOfPocket(project).length > 0) {
    const numbers = Object.fromEntries(expenses.map(({ id, number }) => [id, number]));
    yield {
      path: 'Float statements.pdf',
      bytes: (await printer.print('floatStatements', workspace, project, clock(), numbers)).content,
    };
  }
  yield* receiptsAndTheirList(services, books, expenses);
  yield* timeCards(services, books);
}
