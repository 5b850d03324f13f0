import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { type FileRef, keysOf, MINUTE } from '@shootday/core';
import pLimit from 'p-limit';
import { MAX_SIDE, openImage, shrinkImage } from './shrink-image';

// An interlaced image is unpacked whole, at up to eight bytes a pixel. So a large one gets a process of its own.
const MAX_PIXELS_IN_PROCESS = 13_000_000;
const [smallTurns, largeTurns] = [pLimit(2), pLimit(1)];
const MAGIC: Record<FileRef['contentType'], RegExp> = {
  'image/png': /^89504e47/,
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

/** What the first bytes say that it is. */
export function imageTypeOf(bytes: Buffer): FileRef['contentType'] | undefined {
  const start = bytes.toString('hex', 0, 12);
  return keysOf(MAGIC).find((type) => MAGIC[type].test(start));
}

/** It throws if the process is killed for want of memory, which is no fault of the image. */
async function shrinkInOwnProcess(bytes: Buffer, builtDir: string): Promise<Buffer | undefined> {
  const options = { encoding: 'buffer', maxBuffer: Number.POSITIVE_INFINITY, timeout: 2 * MINUTE } as const;
  const running = promisify(execFile)(process.execPath, [join(builtDir, 'image-worker.js')], options);
  running.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await running;
  return stdout.length > 0 ? stdout : undefined;
}

/** The image upright, scaled down and without metadata, or nothing if it is not a whole JPEG, PNG or WebP. */
export async function cleanImage(bytes: Buffer, builtDir: string): Promise<Buffer | undefined> {
  if (!imageTypeOf(bytes)) return undefined;
  const metadata = await (await openImage(bytes)).metadata().catch(() => undefined);
  if (!metadata) return undefined;
  const { format, width, height, exif, xmp, iptc, comments } = metadata;
  const clean = await (width * height > MAX_PIXELS_IN_PROCESS
    ? largeTurns(shrinkInOwnProcess, bytes, builtDir)
    : smallTurns(shrinkImage, bytes).catch(() => undefined));
  // A signature keeps its very bytes, so that the hash on the audit page can be checked against the file.
  const plain = format === 'png' && Math.max(width, height) <= MAX_SIDE && !exif && !xmp && !iptc && !comments;
  return clean && plain ? bytes : clean;
}
