import type { Day, Moment, Office } from '@shootday/core';

/** What every section of a report is written from. */
export interface ReportContext {
  office: Office;
  day: Day;
  clock(moment: Moment | undefined): string;
}
