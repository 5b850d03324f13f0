import { clockIn, dateIn, type Shoot } from '@shootday/core';

/** Set time with its date, since a day may cross midnight. Spreadsheets read this form as a time. */
export function timeCell({ timeZone }: Shoot, moment: string | undefined): string {
  return moment ? `${dateIn(moment, timeZone)} ${clockIn(moment, timeZone)}` : '';
}
