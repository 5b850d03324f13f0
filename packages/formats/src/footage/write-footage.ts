import { type Day, type FootageExport, type FrameRate, USUAL_FRAME_RATE } from '@shootday/core';
import { type AleOptions, writeAle } from './ale';
import { writeFinalCutXml } from './final-cut-xml';
import { type Footage, loggedFootage } from './logged-clips';
import { writePremiereXml } from './premiere-xml';
import { writeResolveCsv } from './resolve-csv';
import type { XmlOptions } from './xml';

export interface FootageOptions extends AleOptions, XmlOptions {
  /** The frame rate where no clip gives one. */
  fps?: FrameRate;
}

const WRITERS: Record<FootageExport, (footage: Footage, options: FootageOptions) => string> = {
  'editor-log.ale': writeAle,
  'resolve.csv': writeResolveCsv,
  'premiere.xml': writePremiereXml,
  'final-cut.fcpxml': writeFinalCutXml,
};

export function writeFootage(
  name: FootageExport,
  title: string,
  days: readonly Day[],
  options: FootageOptions,
): string {
  return WRITERS[name](loggedFootage(title, days, Number(options.fps ?? USUAL_FRAME_RATE)), options);
}
