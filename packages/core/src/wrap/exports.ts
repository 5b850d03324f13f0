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
export const DAY_EXPORT_NAMES = Object.keys(DAY_EXPORTS) as DayExport[];

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv', ale: 'text/plain' };

export function exportFormat(name: DayExport): { extension: string; contentType: string } {
  const extension = name.slice(-3) as keyof typeof CONTENT_TYPES;
  return { extension, contentType: CONTENT_TYPES[extension] };
}

export const FRAME_RATES = ['23.976', '24', '25', '29.97', '30', '50', '59.94', '60'] as const;
export type FrameRate = (typeof FRAME_RATES)[number];
export const USUAL_FRAME_RATE: FrameRate = '24';
