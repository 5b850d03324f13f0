import type { Day, DayExport, FootageExport, Workspace } from '@shootday/core';
import { exportFormat } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import {
  budgetChangesCsv,
  budgetTotalsCsv,
  editorLogCsv,
  type FootageOptions,
  timesheetCsv,
  writeFootage,
} from '@shootday/formats';
import type { NamedFile } from '../files/send-file';
import { textFile } from '../files/send-file';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';

type Spreadsheet = Exclude<DayExport, 'editor-log.pdf' | FootageExport>;

const SPREADSHEETS: Record<Spreadsheet, (workspace: Workspace, day: Day) => string> = {
  'editor-log.csv': (_, day) => editorLogCsv(day),
  'timesheet.csv': (_, day) => timesheetCsv(day),
  'budget.csv': (_, day) => budgetTotalsCsv(day),
  'budget-changes.csv': budgetChangesCsv,
};

const isSpreadsheet = (name: string): name is Spreadsheet => name in SPREADSHEETS;

export async function exportDay(
  { printer }: Services,
  { workspace, day }: OpenedDay,
  name: DayExport | FootageExport,
  options: FootageOptions = {},
): Promise<NamedFile> {
  const filename = exportFileName(day.shoot, name);
  if (name === 'editor-log.pdf') return { ...(await printer.print('editorLog', workspace, day)), filename };
  const text = isSpreadsheet(name)
    ? SPREADSHEETS[name](workspace, day)
    : writeFootage(name, `${day.shoot.title} ${day.shoot.date}`, [day], options);
  return textFile(filename, exportFormat(name).contentType, text);
}
