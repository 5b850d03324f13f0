import { twoDigits } from '../time';

export const FRAME_RATES = ['23.976', '24', '25', '29.97', '30', '50', '59.94', '60'] as const;
export type FrameRate = (typeof FRAME_RATES)[number];
export const USUAL_FRAME_RATE: FrameRate = '24';

/** A semicolon marks drop-frame. */
export const TIMECODE = /^([01]\d|2[0-3])[:;]([0-5]\d)[:;]([0-5]\d)[:;](\d{2,3})$/;

export interface TimecodeRate {
  /** The frames that a second of timecode counts. */
  timebase: number;
  /** It runs slower than its timebase by 1000/1001, as 23.976 does. */
  ntsc: boolean;
  dropFrame: boolean;
}

export function timecodeRate(frameRate: number, dropFrame = false): TimecodeRate {
  const timebase = Math.round(frameRate);
  const ntsc = timebase % 6 === 0 && frameRate < timebase * 0.9995;
  return { timebase, ntsc, dropFrame: dropFrame && ntsc && timebase % 30 === 0 };
}

export function framesPerSecond({ timebase, ntsc }: TimecodeRate): number {
  return ntsc ? (timebase * 1000) / 1001 : timebase;
}

/** The rate as it is written: 23.976, 25, 29.97. */
export function writtenRate(rate: TimecodeRate): number {
  return Number(framesPerSecond(rate).toFixed(3));
}

/** Drop-frame skips this many numbers at the start of each minute, except every tenth. */
const skipped = ({ timebase, dropFrame }: TimecodeRate): number => (dropFrame ? timebase / 15 : 0);

/** Frames since midnight. */
export function timecodeToFrames(timecode: string, rate: TimecodeRate): number {
  const [hours = 0, minutes = 0, seconds = 0, frames = 0] = timecode.split(/[:;]/).map(Number);
  const allMinutes = hours * 60 + minutes;
  const skippingMinutes = allMinutes - Math.floor(allMinutes / 10);
  return (allMinutes * 60 + seconds) * rate.timebase + frames - skipped(rate) * skippingMinutes;
}

/** It starts again at midnight. */
export function framesToTimecode(frames: number, rate: TimecodeRate): string {
  const { timebase, dropFrame } = rate;
  const skip = skipped(rate);
  const inTenMinutes = 600 * timebase - 9 * skip;
  const laterMinutes = Math.max(0, Math.floor(((frames % inTenMinutes) - skip) / (60 * timebase - skip)));
  const number = frames + skip * (9 * Math.floor(frames / inTenMinutes) + laterMinutes);
  const seconds = Math.floor(number / timebase);
  const clock = [Math.floor(seconds / 3600) % 24, Math.floor(seconds / 60) % 60, seconds % 60];
  return `${clock.map(twoDigits).join(':')}${dropFrame ? ';' : ':'}${twoDigits(number % timebase)}`;
}
