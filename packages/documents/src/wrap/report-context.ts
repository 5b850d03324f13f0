import type { Day, Moment, Workspace } from '@shootday/core';

/** What every section of a report is written from. */
export interface ReportContext {
  workspace: Workspace;
  day: Day;
  clock(moment: Moment | undefined): string;
}
