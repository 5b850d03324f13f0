import {
  callsheetPaperwork,
  costReportPaperwork,
  dayOutOfDaysPaperwork,
  editorLogPaperwork,
  floatStatementsPaperwork,
  oneLinerPaperwork,
  overagePaperwork,
  type Paperwork,
  releasePaperwork,
  schedulePaperwork,
  shootingSchedulePaperwork,
  shotListPaperwork,
  sidesPaperwork,
  timeCardsPaperwork,
  wrapReportPaperwork,
} from '@shootday/documents';
import { unpackTables } from './packed-tables';
import { renderPdf } from './render-pdf';
import type { Seal, Sealing } from './seal';

// The terminal signals the whole process group. The server ends this process once the work in hand is done.
for (const signal of ['SIGINT', 'SIGHUP']) process.on(signal, () => undefined);

const TEMPLATES = {
  callsheet: callsheetPaperwork,
  costReport: costReportPaperwork,
  dayOutOfDays: dayOutOfDaysPaperwork,
  editorLog: editorLogPaperwork,
  floatStatements: floatStatementsPaperwork,
  oneLiner: oneLinerPaperwork,
  overage: overagePaperwork,
  release: releasePaperwork,
  schedule: schedulePaperwork,
  shotList: shotListPaperwork,
  shootingSchedule: shootingSchedulePaperwork,
  sides: sidesPaperwork,
  timeCards: timeCardsPaperwork,
  wrapReport: wrapReportPaperwork,
};
export type Templates = typeof TEMPLATES;

export interface PrintOrder {
  template: keyof Templates;
  sources: unknown[];
}

export async function print({ template, sources }: PrintOrder): Promise<{ title: string; pdf: Uint8Array }> {
  const layOut = TEMPLATES[template] as (...sources: unknown[]) => Paperwork;
  const paperwork = layOut(...sources.map((source) => unpackTables(source)));
  return { title: paperwork.title, pdf: await renderPdf(paperwork, import.meta.dirname) };
}

// The sealing libraries are large, and only a release needs them.

export async function seal({ pdf, ...sealing }: Sealing & { pdf: Uint8Array }): Promise<Uint8Array> {
  return (await import('./seal')).sealPdf(pdf, sealing);
}

export async function makeSeal(now: number): Promise<Seal> {
  return (await import('./seal')).makeSeal(now);
}
