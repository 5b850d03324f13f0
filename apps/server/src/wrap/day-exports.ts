import { type Day, type DayExport, exportFormat, type FrameRate, type Office, USUAL_FRAME_RATE } from '@shootday/core';
import { editorLogPaperwork, exportFileName, type Paperwork } from '@shootday/documents';
import { budgetChangesCsv, budgetTotalsCsv, editorLogAle, editorLogCsv, timesheetCsv } from '@shootday/formats';
import type { NamedFile } from '../files/send-file';
import type { Services } from '../services';

const WRITERS: Record<DayExport, (office: Office, day: Day, frameRate: FrameRate) => string | Paperwork> = {
  'editor-log.pdf': editorLogPaperwork,
  'editor-log.csv': (_, day) => editorLogCsv(day),
  'editor-log.ale': (_, day, frameRate) => editorLogAle(day, frameRate),
  'timesheet.csv': (_, day) => timesheetCsv(day),
  'budget.csv': (_, day) => budgetTotalsCsv(day),
  'budget-changes.csv': budgetChangesCsv,
};

export async function exportDay(
  { printer }: Services,
  office: Office,
  day: Day,
  name: DayExport,
  frameRate = USUAL_FRAME_RATE,
): Promise<NamedFile> {
  const written = WRITERS[name](office, day, frameRate);
  const filename = exportFileName(day.shoot, name);
  const { contentType } = exportFormat(name);
  return typeof written === 'string'
    ? { filename, contentType: `${contentType}; charset=utf-8`, content: Buffer.from(written) }
    : { filename, contentType, content: await printer.print(written) };
}
