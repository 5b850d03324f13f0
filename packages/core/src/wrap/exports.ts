import { keysOf } from '../records';

/** What can be taken from a day as it stands, by the name in `GET /shoots/:id/exports/:name`. */
export const DAY_EXPORTS = {
  'editor-log.pdf': 'Editor’s log',
  'editor-log.csv': 'Editor’s log',
  'editor-log.ale': 'Editor’s log',
  'timesheet.csv': 'Timesheet',
  'budget.csv': 'Budget',
  'budget-changes.csv': 'Budget changes',
};
export type DayExport = keyof typeof DAY_EXPORTS;
export const DAY_EXPORT_NAMES = keysOf(DAY_EXPORTS);

/** The clips with their takes, for each editing program. A project has these too, for all its days. */
export const FOOTAGE_EXPORTS = {
  'editor-log.ale': 'Avid',
  'resolve.csv': 'Resolve',
  'premiere.xml': 'Premiere',
  'final-cut.fcpxml': 'Final Cut',
};
export type FootageExport = keyof typeof FOOTAGE_EXPORTS;
export const FOOTAGE_EXPORT_NAMES = keysOf(FOOTAGE_EXPORTS);

const CONTENT_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  ale: 'text/plain',
  xml: 'application/xml',
  fcpxml: 'application/xml',
};

export function exportFormat(name: DayExport | FootageExport): { extension: string; contentType: string } {
  const extension = name.split('.')[1] as keyof typeof CONTENT_TYPES;
  return { extension, contentType: CONTENT_TYPES[extension] };
}
