import {
  type Day,
  type DayExport,
  exportFormat,
  type FrameRate,
  USUAL_FRAME_RATE,
  type Workspace,
} from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { budgetChangesCsv, budgetTotalsCsv, editorLogAle, editorLogCsv, timesheetCsv } from '@shootday/formats';
import type { NamedFile } from '../files/send-file';
import type { Services } from '../services';

type Writer = (workspace: Workspace, day: Day, frameRate: FrameRate) => string;

const WRITERS: Record<Exclude<DayExport, 'editor-log.pdf'>, Writer> = {
  'editor-log.csv': (_, day) => editorLogCsv(day),
  'editor-log.ale': (_, day, frameRate) => editorLogAle(day, frameRate),
  'timesheet.csv': (_, day) => timesheetCsv(day),
  'budget.csv': (_, day) => budgetTotalsCsv(day),
  'budget-changes.csv': budgetChangesCsv,
};

export async function exportDay(
  { printer }: Services,
  workspace: Workspace,
  day: Day,
  name: DayExport,
  frameRate = USUAL_FRAME_RATE,
): Promise<NamedFile> {
  const filename = exportFileName(day.shoot, name);
  if (name === 'editor-log.pdf') return { ...(await printer.print('editorLog', workspace, day)), filename };
  const contentType = `${exportFormat(name).contentType}; charset=utf-8`;
  return { filename, contentType, content: Buffer.from(WRITERS[name](workspace, day, frameRate)) };
}
