import type { FileRef } from '@shootday/core';
import pLimit from 'p-limit';

const LONGEST_SIDE = 1600;
// A 108-megapixel phone passes. A small file that unpacks to gigabytes does not.
export const MOST_PIXELS = 120_000_000;
// An interlaced image is unpacked whole, outside the heap. This also leaves threads free for the disk.
const inTurn = pLimit(2);
const MAGIC: Record<FileRef['contentType'], RegExp> = {
  'image/png': /^89504e47/,
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

/** What the first bytes say that it is. */
export function imageTypeOf(bytes: Buffer): FileRef['contentType'] | undefined {
  const start = bytes.toString('hex', 0, 12);
  return (Object.keys(MAGIC) as FileRef['contentType'][]).find((type) => MAGIC[type].test(start));
}

/** The image upright, scaled down and without metadata, or nothing if it is not a whole JPEG, PNG or WebP. */
export async function cleanImage(bytes: Buffer): Promise<Buffer | undefined> {
  if (!imageTypeOf(bytes)) return undefined;
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: MOST_PIXELS, failOn: 'error' });
    const { format, width, height, exif, xmp, iptc, comments } = await image.metadata();
    image.autoOrient().resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
    const clean = await inTurn(() => image.toBuffer());
    // A signature keeps its very bytes, so that the hash on the audit page can be checked against the file.
    const plain = format === 'png' && Math.max(width, height) <= LONGEST_SIDE && !exif && !xmp && !iptc && !comments;
    return plain ? bytes : clean;
  } catch {
    return undefined;
  }
}
