import { Refusal } from '@shootday/core';

const MEGABYTE = 1024 * 1024;
const MOST_MEGABYTES = 20;
const MOST_UNPACKED_MEGABYTES = 50;
export const MOST_ROWS = 10_000;
export const MOST_COLUMNS = 500;
/** How far down a sheet its header may be. */
export const HEADER_DEPTH = 100;

export function tooLarge(fact: string): Refusal {
  return new Refusal('too_large', `${fact}, which is more than an import takes. Save only the part that you need.`);
}

export function checkFileSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * MEGABYTE) throw tooLarge(`The file is over ${MOST_MEGABYTES} MB`);
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MOST_UNPACKED_MEGABYTES * MEGABYTE)
    throw tooLarge(`The workbook unpacks to over ${MOST_UNPACKED_MEGABYTES} MB`);
}

export function checkExtent(rows: number, columns = 0): void {
  if (rows > MOST_ROWS) throw tooLarge(`The sheet has over ${MOST_ROWS.toLocaleString('en')} rows`);
  if (columns > MOST_COLUMNS) throw tooLarge(`The sheet has over ${MOST_COLUMNS} columns`);
}
