import { Refusal } from '@shootday/core';

const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = 20;
const MAX_UNPACKED_MEGABYTES = 50;
const MAX_PAGES = 2000;
/** How long the planner waits for a file to be read. */
export const MAX_READ_SECONDS = 60;
export const MAX_ROWS = 10_000;
export const MAX_COLUMNS = 500;
/** How far down a sheet its header may be. */
export const HEADER_DEPTH = 100;

export function tooLarge(fact: string): Refusal {
  return new Refusal('too_large', `${fact}, which is more than an import takes. Save only the part that you need.`);
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * MEGABYTE) throw tooLarge(`The file is over ${MAX_MEGABYTES} MB`);
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE)
    throw tooLarge(`The file unpacks to over ${MAX_UNPACKED_MEGABYTES} MB`);
}

export function checkPageCount(pages: number): void {
  if (pages > MAX_PAGES) throw tooLarge(`The PDF has over ${MAX_PAGES.toLocaleString('en')} pages`);
}

export function checkExtent(rows: number, columns = 0): void {
  if (rows > MAX_ROWS) throw tooLarge(`The sheet has over ${MAX_ROWS.toLocaleString('en')} rows`);
  if (columns > MAX_COLUMNS) throw tooLarge(`The sheet has over ${MAX_COLUMNS} columns`);
}
